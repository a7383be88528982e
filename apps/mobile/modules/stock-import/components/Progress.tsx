import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Col, Row, Txt } from "@/common/components";
import { radius, space, useColors } from "@/common/theme";

/** As high as the button that it stands in for. */
const HEIGHT = 48;

export function Progress({ sent, isSaving }: { sent: number; isSaving: boolean }): ReactElement {
  const { t } = useTranslation();
  const { brand, tintStrong } = useColors();
  const percent = Math.round(sent * 100);
  const label =
    percent < 100
      ? t("stockImport.sending", { percent })
      : t(isSaving ? "stockImport.saving" : "stockImport.reading");
  const bar = { height: space.sm, borderRadius: radius.round };
  return (
    <Col gap="sm" style={{ minHeight: HEIGHT, justifyContent: "center" }}>
      <Row between>
        <Txt type="label">{label}</Txt>
        <ActivityIndicator aria-hidden color={brand} />
      </Row>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        style={[bar, { backgroundColor: tintStrong }]}
      >
        <View style={[bar, { width: `${percent}%`, backgroundColor: brand }]} />
      </View>
    </Col>
  );
}
