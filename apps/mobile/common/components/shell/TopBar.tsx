import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLive } from "../../services/live";
import { useBusiness } from "../../services/queries";
import { column, space } from "../../theme";
import { IconButton } from "../Buttons";
import { Tag } from "../Cards";
import { Row } from "../Layout";
import { Txt } from "../Txt";
import { SideMenu } from "./SideMenu";

export function TopBar({ bell }: { bell: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [menuIsOpen, setMenuIsOpen] = useState(false);
  const { isLive } = useLive();
  return (
    <Row gap="xs" style={[column, { paddingHorizontal: space.sm, paddingTop: space.xs }]}>
      <IconButton icon="menu" label={t("common.menu")} onPress={() => setMenuIsOpen(true)} />
      <Txt type="subheading" color="brand" numberOfLines={1} style={{ flex: 1 }}>
        {useBusiness().name}
      </Txt>
      <Tag label={t(isLive ? "common.live" : "common.notLive")} tone={isLive ? "success" : "neutral"} />
      {bell}
      {menuIsOpen && <SideMenu onClose={() => setMenuIsOpen(false)} />}
    </Row>
  );
}
