import {
  DEFAULT_UNIT,
  STOCK_CATEGORIES,
  stockItemFields,
  type StockItem,
  type StockItemFields,
} from "@bqs/domain/stock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, goBack, Page, Row, showToast } from "@/common/components";
import {
  ChoiceField,
  FormProblem,
  NumberField,
  TextField,
  useLeaveGuard,
  useSchemaForm,
} from "@/common/forms";
import { api } from "@/common/services";
import { itemPath } from "../hooks/useItem";
import { useSeenQuantity } from "../hooks/useSeenQuantity";

const BLANK: StockItemFields = {
  name: "",
  category: "door",
  sku: "",
  unit: DEFAULT_UNIT,
  qty: 0,
  reorderLevel: 0,
  cost: 0,
  price: 0,
};

/** Adds an item, or edits the given one. */
export function ItemForm({ item }: { item?: StockItem }): ReactElement {
  const { t } = useTranslation();
  const { control, submit, formState } = useSchemaForm(stockItemFields, item ?? BLANK);
  const { isDirty, isSubmitting, dirtyFields } = formState;
  const release = useLeaveGuard(isDirty);
  const withSeenQuantity = useSeenQuantity(item?.qty ?? 0);

  const save = submit(async (values) => {
    if (!item) await api.post("/stock-items", values);
    // An untouched quantity may be stale by now, and must not become a count.
    else if (!dirtyFields.qty) await api.patch(itemPath(item.id), { ...values, qty: undefined });
    else await withSeenQuantity((seenQty) => api.patch(itemPath(item.id), { ...values, seenQty }));
    showToast(t("common.saved"));
    release();
    goBack("/stock");
  });

  const number = (name: "qty" | "reorderLevel" | "cost" | "price", hint?: string): ReactElement => (
    <NumberField
      grow
      control={control}
      name={name}
      label={t(`stock.fields.${name}`)}
      hint={hint}
      whenEmpty={0}
    />
  );

  return (
    <Page
      title={t(item ? "stock.editItem" : "stock.newItem")}
      footer={
        <>
          <FormProblem control={control} />
          <ActionButton label={t("common.save")} busy={isSubmitting} onPress={save} />
        </>
      }
    >
      <TextField control={control} name="name" label={t("stock.fields.name")} autoFocus={!item} />
      <ChoiceField
        control={control}
        name="category"
        label={t("stock.fields.category")}
        options={STOCK_CATEGORIES.map((value) => ({ value, label: t(`stock.categories.${value}`) }))}
      />
      <Row top gap="md">
        <TextField
          grow
          control={control}
          name="sku"
          label={t("stock.fields.sku")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField grow control={control} name="unit" label={t("stock.fields.unit")} autoCapitalize="none" />
      </Row>
      <Row top gap="md">
        {number("qty", dirtyFields.qty && item ? t("stock.fields.qtyHint") : undefined)}
        {number("reorderLevel", t("stock.fields.reorderHint"))}
      </Row>
      <Row top gap="md">
        {number("cost")}
        {number("price")}
      </Row>
    </Page>
  );
}
