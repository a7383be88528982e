import type { StockCategory } from "@bqs/domain/stock";
import type { ImportField, ItemChange } from "@bqs/domain/stock-import";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Col, Pair, Tag, Txt } from "@/common/components";
import { useFormats } from "@/common/services";

export function ChangeRow({ name, values, before }: ItemChange): ReactElement {
  const { t } = useTranslation();
  const { number, price } = useFormats();
  const shown = (field: ImportField, value: string | number = ""): string => {
    if (typeof value === "number")
      return field === "cost" || field === "price" ? price(value) : number(value);
    return field === "category"
      ? t(`stock.categories.${value as StockCategory}`)
      : value || t("stockImport.blank");
  };
  const parts = (Object.keys(values) as ImportField[]).flatMap((key) => {
    const [field, value] = [t(`stock.fields.${key}`), shown(key, values[key])];
    if (before) return t("stockImport.change", { field, before: shown(key, before[key]), after: value });
    return key === "name" ? [] : t("stockImport.value", { field, value });
  });
  return (
    <Col gap="hair">
      <Pair>
        <Txt type="strong">{name}</Txt>
        <Tag
          label={t(before ? "stockImport.updated" : "stockImport.created")}
          tone={before ? "blue" : "success"}
        />
      </Pair>
      {parts.length > 0 && (
        <Txt type="small" color="softInk">
          {parts.join(before ? "\n" : " · ")}
        </Txt>
      )}
    </Col>
  );
}
