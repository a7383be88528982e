import { MOVE_TYPES, type MoveType } from "@bqs/domain/stock";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, ListPage, NotLoaded, Page, Row } from "@/common/components";
import { RefusedEntries } from "@/modules/outbox";
import { ItemActions } from "../components/ItemActions";
import { ItemLevels } from "../components/ItemLevels";
import { MOVE_LOOKS, MoveRow } from "../components/MoveRow";
import { MoveSheet } from "../components/MoveSheet";
import { useItem } from "../hooks/useItem";
import { useMoves } from "../hooks/useMoves";

export function ItemScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: item, error, refetch } = useItem(id);
  const moves = useMoves(id);
  const [moving, setMoving] = useState<MoveType>();
  if (!item) {
    return (
      <Page title={t("stock.item")}>
        <NotLoaded error={error} refetch={refetch} />
      </Page>
    );
  }
  const buttons = MOVE_TYPES.map((type) => (
    <ActionButton
      key={type}
      grow
      kind="soft"
      {...MOVE_LOOKS[type]}
      label={t(`stock.move.types.${type}`)}
      onPress={() => setMoving(type)}
    />
  ));
  return (
    <>
      <ListPage
        title={item.name}
        subtitle={[t(`stock.categories.${item.category}`), item.sku].filter(Boolean).join(" · ")}
        actions={<ItemActions item={item} />}
        header={
          <>
            <RefusedEntries subject={id} />
            <ItemLevels item={item} />
          </>
        }
        list={moves}
        groupOf={() => t("stock.movements")}
        renderItem={(move) => <MoveRow move={move} />}
        empty={{ icon: "swap-vertical-outline", title: t("stock.noMovements") }}
        footer={!item.archived && <Row wrap>{buttons}</Row>}
      />
      {moving && <MoveSheet itemId={id} type={moving} onClose={() => setMoving(undefined)} />}
    </>
  );
}
