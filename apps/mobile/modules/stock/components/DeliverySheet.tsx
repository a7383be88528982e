import type { StockItem } from "@bqs/domain/stock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Notice, Sheet, Txt } from "@/common/components";
import { NumberBox } from "@/common/forms";
import { formatNumber, useWrite } from "@/common/services";
import { useQuantities } from "../hooks/useQuantities";
import { queueDelivery } from "../services/queuedMoves";

export function DeliverySheet({ items, onClose }: { items: StockItem[]; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { moves, boxFor, setAll } = useQuantities(items.map(({ id }) => ({ itemId: id, qty: null })));
  const receive = useWrite(() => queueDelivery(items, moves ?? []), {
    done: t("stock.buying.received"),
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={t("stock.buying.receive")}
      onClose={onClose}
      footer={
        <>
          {receive.error && <Notice tone="danger" text={receive.error.message} />}
          <ActionButton
            label={t("stock.buying.record")}
            disabled={!moves?.length}
            busy={receive.isPending}
            onPress={() => receive.mutate()}
          />
        </>
      }
    >
      <Txt color="softInk">{t("stock.buying.receiveIntro")}</Txt>
      <ActionButton
        kind="soft"
        label={t("stock.buying.allArrived")}
        onPress={() => setAll(items.map(({ id, toBuy }) => ({ itemId: id, qty: toBuy })))}
      />
      {items.map(({ id, name, toBuy, unit }) => (
        <NumberBox
          key={id}
          label={name}
          hint={t("stock.buying.ordered", { qty: formatNumber(toBuy), unit })}
          {...boxFor(id)}
        />
      ))}
    </Sheet>
  );
}
