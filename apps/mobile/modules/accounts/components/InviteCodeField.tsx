import { INVITE_CODE_LENGTH, type SignUpInput } from "@bqs/domain/accounts";
import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CodeField } from "react-native-confirmation-code-field";
import { Txt } from "@/common/components";
import { FieldFrame, useBoxStyles } from "@/common/forms/FieldFrame";
import { space } from "@/common/theme";

export function InviteCodeField({ control }: { control: Control<SignUpInput> }): ReactElement {
  const { t } = useTranslation();
  const { box, focused } = useBoxStyles();
  const { field, fieldState } = useController({
    control,
    name: "inviteCode",
    defaultValue: "",
    shouldUnregister: true,
  });
  return (
    <FieldFrame label={t("accounts.inviteCode")} error={fieldState.error?.message}>
      <CodeField
        aria-label={t("accounts.inviteCode")}
        value={field.value}
        onChangeText={(code) => field.onChange(code.replace(/\s/g, "").toUpperCase())}
        cellCount={INVITE_CODE_LENGTH}
        keyboardType="default"
        autoCapitalize="characters"
        rootStyle={{ gap: space.sm }}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            style={[box, isFocused && focused, { flex: 1, justifyContent: "center", paddingHorizontal: 0 }]}
          >
            <Txt type="heading">{symbol}</Txt>
          </View>
        )}
      />
    </FieldFrame>
  );
}
