import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useBusiness } from "../../services/queries";
import { column, space } from "../../theme";
import { IconButton } from "../Buttons";
import { Row } from "../Layout";
import { Txt } from "../Txt";
import { LiveTag } from "./Freshness";
import { SideMenu } from "./SideMenu";

export function TopBar({ bell }: { bell: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [menuIsOpen, setMenuIsOpen] = useState(false);
  return (
    <Row gap="xs" style={[column, { paddingHorizontal: space.sm, paddingTop: space.xs }]}>
      <IconButton icon="menu" label={t("common.menu")} onPress={() => setMenuIsOpen(true)} />
      <Txt type="subheading" color="brand" numberOfLines={1} style={{ flex: 1 }}>
        {useBusiness().name}
      </Txt>
      <LiveTag />
      {bell}
      {menuIsOpen && <SideMenu onClose={() => setMenuIsOpen(false)} />}
    </Row>
  );
}
