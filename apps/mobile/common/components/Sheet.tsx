import { createContext, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FormScroll } from "../forms/FormScroll";
import { askBeforeClosing } from "../platform/device";
import { KeyboardRoom } from "../platform/KeyboardRoom";
import { Layer } from "../platform/Layer";
import { column, radius, space, themedStyles } from "../theme";
import { ActionButton, IconButton } from "./Buttons";
import { Col, Row } from "./Layout";
import { isStrayTap } from "./strayTaps";
import { Txt } from "./Txt";

interface Props {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A text box reports typing here, so that the sheet around it asks before closing. */
export const TypingReport = createContext<(hasTyping: true) => void>(() => {});

/** A bottom sheet. It shows for as long as it is mounted. */
export function Sheet({ title, onClose, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [hasTyping, setHasTyping] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  useEffect(() => (hasTyping ? askBeforeClosing() : undefined), [hasTyping]);
  const dismiss = (): void => (hasTyping ? setIsAsking(true) : onClose());
  const question = (
    <>
      <Txt type="strong" role="alert">
        {t("common.discardTitle")}
      </Txt>
      <Row>
        <ActionButton grow kind="soft" label={t("common.keepEditing")} onPress={() => setIsAsking(false)} />
        <ActionButton grow tone="danger" label={t("common.discard")} onPress={onClose} />
      </Row>
    </>
  );
  return (
    <Layer label={title} onClose={dismiss}>
      <KeyboardRoom style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={(event) => isStrayTap("scrim", event) || dismiss()}
        />
        <View style={[styles.sheet, { paddingBottom: bottom + space.md }]}>
          <Row between style={styles.heading}>
            <Txt type="heading" role="heading" numberOfLines={3}>
              {title}
            </Txt>
            <IconButton icon="close" label={t("common.close")} onPress={dismiss} />
          </Row>
          <FormScroll contentContainerStyle={styles.part}>
            <TypingReport value={setHasTyping}>{children}</TypingReport>
          </FormScroll>
          {isAsking || footer ? <Col style={styles.part}>{isAsking ? question : footer}</Col> : null}
        </View>
      </KeyboardRoom>
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  sheet: {
    ...column,
    maxHeight: "90%",
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  heading: { paddingLeft: space.page, paddingRight: space.sm, paddingTop: space.md },
  part: { paddingHorizontal: space.page, paddingVertical: space.sm, gap: space.md },
}));
