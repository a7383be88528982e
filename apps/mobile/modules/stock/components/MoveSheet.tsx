import { Quantity } from "@bqs/domain/common";
import {
  isLow,
  newStockMove,
  quantityAfter,
  type Material,
  type MoveType,
  type StockItemDetail,
} from "@bqs/domain/stock";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActionButton, Loaded, Notice, Sheet, showToast, Txt } from "@/common/components";
import { ChoiceField, FormProblem, NumberField, TextField, useSchemaForm } from "@/common/forms";
import { formatNumber } from "@/common/services";
import { useConnection } from "@/common/services/connection";
import { useItem } from "../hooks/useItem";
import { useSeenQuantity } from "../hooks/useSeenQuantity";
import { queueMove } from "../services/queuedMoves";

interface Props {
  type: MoveType;
  /** Makes it an issue to this project, or a return from it. */
  projectId?: string;
  /** What that project has planned and been issued of the item. */
  material?: Material;
  suggestedQty?: number;
  onClose(): void;
}

export function MoveSheet({ itemId, ...props }: Props & { itemId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`stock.move.titles.${props.type}`)} onClose={props.onClose}>
      <Loaded query={useItem(itemId)}>{(item) => <MoveForm item={item} {...props} />}</Loaded>
    </Sheet>
  );
}

function MoveForm({
  item,
  type,
  projectId,
  material,
  suggestedQty,
  onClose,
}: Props & { item: StockItemDetail }): ReactElement {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  const withSeenQuantity = useSeenQuantity(item.qty);
  const { control, submit, formState } = useSchemaForm(newStockMove, {
    itemId: item.id,
    type,
    qty: Math.min(suggestedQty ?? 0, item.qty) || undefined,
    reason: "",
    projectId: projectId ?? null,
  });
  const qty = useWatch({ control, name: "qty" });
  const after = Number.isFinite(qty) && qty >= 0 ? quantityAfter(item.qty, type, qty) : undefined;
  const isCount = type === "adjust";
  const missing = isCount && after !== undefined ? Quantity.minus(item.qty, after) : 0;
  const asksForProject = !projectId && item.reservations.length > 0 && (type === "out" || missing > 0);

  const save = submit(async (move) => {
    await withSeenQuantity((seenQty) => queueMove(item, isCount ? { ...move, seenQty } : move, material));
    showToast(t(isOffline ? "common.savedHere" : "stock.move.recorded"));
    onClose();
  });

  return (
    <>
      <Txt color="softInk">
        {item.name} · {t("stock.amountOnHand", { qty: formatNumber(item.qty), unit: item.unit })}
      </Txt>
      <NumberField
        control={control}
        name="qty"
        label={t(isCount ? "stock.move.counted" : "stock.fields.qty")}
        autoFocus
      />
      {asksForProject && (
        <ChoiceField
          control={control}
          name="projectId"
          label={
            isCount ? t("stock.move.takenBy", { qty: formatNumber(missing) }) : t("stock.move.forProject")
          }
          options={[
            { value: null, label: t("stock.move.noProject") },
            ...item.reservations.map((held) => ({ value: held.projectId, label: held.title })),
          ]}
        />
      )}
      <TextField control={control} name="reason" label={t("stock.move.reason")} />
      {after !== undefined && after >= 0 && (
        <Notice
          tone={isLow({ ...item, qty: after }) ? "warning" : "brand"}
          text={t("stock.move.result", {
            before: formatNumber(item.qty),
            after: formatNumber(after),
            unit: item.unit,
          })}
        />
      )}
      {after !== undefined && after < 0 && isOffline && <Notice text={t("stock.move.mayBeRefused")} />}
      <FormProblem control={control} />
      <ActionButton label={t(`stock.move.save.${type}`)} busy={formState.isSubmitting} onPress={save} />
    </>
  );
}
