import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Col, IconButton, Row, showToast, Txt } from "@/common/components";
import { shareText } from "@/common/platform/shareText";
import { radius, space, themedStyles } from "@/common/theme";

interface Props {
  code: string;
  hint: string;
  /** What Share sends. */
  message: string;
}

/** A code to read out, copy or share. */
export function CodeBox({ code, hint, message }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  async function copy(): Promise<void> {
    if (await setStringAsync(code)) showToast(t("common.copied"));
  }
  return (
    <Col gap="sm">
      <Row wrap between style={styles.box}>
        <Txt type="hero" color="brand" selectable style={{ letterSpacing: space.xs }}>
          {code}
        </Txt>
        <Row gap="hair">
          <IconButton icon="copy-outline" color="brand" label={t("team.copy")} onPress={copy} />
          <IconButton
            icon="share-outline"
            color="brand"
            label={t("team.share")}
            onPress={() => void shareText(message)}
          />
        </Row>
      </Row>
      <Txt type="small" color="softInk">
        {hint}
      </Txt>
    </Col>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { backgroundColor: colors.tint, borderRadius: radius.sm, padding: space.xs, paddingLeft: space.md },
}));
