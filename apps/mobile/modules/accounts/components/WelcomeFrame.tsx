import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image } from "react-native";
import { AboveKeyboard, Col, Touchable, Txt } from "@/common/components";
import { FormScroll } from "@/common/forms";
import { useSession } from "@/common/services/session";
import { radius, space, themedStyles } from "@/common/theme";
import { ServerSheet } from "./ServerSheet";

export function WelcomeFrame({
  title,
  hint,
  children,
}: {
  title: string;
  hint: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { server } = useSession();
  const [choosingServer, setChoosingServer] = useState(false);
  return (
    <AboveKeyboard style={styles.page}>
      <FormScroll contentContainerStyle={styles.content}>
        <Col gap="sm" style={styles.heading}>
          <Image aria-hidden source={require("@/assets/icon.png")} style={styles.logo} />
          <Txt type="hero" role="heading" center>
            {title}
          </Txt>
          <Txt color="softInk" center>
            {hint}
          </Txt>
        </Col>
        {children}
        <Touchable onPress={() => setChoosingServer(true)} style={styles.server}>
          <Txt type="small" color="softInk" center>
            {server ? t("accounts.server", { address: server }) : t("accounts.noServer")}
          </Txt>
          <Txt type="label" color="brand" center>
            {t("common.edit")}
          </Txt>
        </Touchable>
      </FormScroll>
      {choosingServer && <ServerSheet onClose={() => setChoosingServer(false)} />}
    </AboveKeyboard>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    width: "100%",
    maxWidth: 480,
    alignSelf: "center",
    gap: space.md,
    paddingHorizontal: space.page,
    paddingVertical: space.xxl,
  },
  heading: { alignItems: "center", paddingBottom: space.sm },
  logo: { width: 64, height: 64, borderRadius: radius.md, marginBottom: space.md },
  server: { justifyContent: "center" },
}));
