import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, IconDisc, Row, Txt } from "@/common/components";
import { space } from "@/common/theme";

const ACTIONS = [
  { name: "quotation", icon: "add", address: "/quotations/new" },
  { name: "people", icon: "people-outline", address: "/workload" },
  { name: "toBuy", icon: "cart-outline", address: "/stock/to-buy" },
] as const;

export function QuickActions(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={{ alignItems: "stretch" }}>
      {ACTIONS.map(({ name, icon, address }) => (
        <Card
          key={name}
          style={{ flex: 1, alignItems: "center", paddingHorizontal: space.xs }}
          onPress={() => router.push(address)}
        >
          <IconDisc icon={icon} />
          <Txt type="caption" center>
            {t(`home.quick.${name}`)}
          </Txt>
        </Card>
      ))}
    </Row>
  );
}
