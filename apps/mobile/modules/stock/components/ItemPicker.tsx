import type { OfferedItem } from "@bqs/domain/stock";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Col, Empty, NotLoaded, Pair, SearchBox, Sheet, ShowMore, Touchable, Txt } from "@/common/components";
import { useFormats, useServerList } from "@/common/services";

interface Props {
  /** The caller unmounts the sheet, here as in `onClose`. */
  onPick(item: OfferedItem): void;
  onClose(): void;
}

export function ItemPicker({ onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { number, price } = useFormats();
  const [q, setQ] = useState("");
  const list = useServerList<OfferedItem>("/stock-items", { q });
  return (
    <Sheet title={t("stock.chooseItem")} onClose={onClose}>
      <SearchBox placeholder={t("stock.search")} onChange={setQ} />
      {!list.first && <NotLoaded {...list} />}
      {list.first && list.items.length === 0 && (
        <Empty icon="cube-outline" title={t(q ? "common.noMatches" : "stock.empty")} />
      )}
      {list.items.map((item) => (
        <Touchable key={item.id} onPress={() => onPick(item)}>
          <Pair least={140}>
            <Col gap="hair">
              <Txt type="strong">{item.name}</Txt>
              <Txt type="small" color={item.free > 0 ? "softInk" : "danger"}>
                {t(`stock.categories.${item.category}`)} ·{" "}
                {t(item.free < 0 ? "stock.amountShort" : "stock.amountFree", {
                  qty: number(Math.abs(item.free)),
                  unit: item.unit,
                })}
              </Txt>
            </Col>
            {item.price > 0 && <Txt figure>{price(item.price)}</Txt>}
          </Pair>
        </Touchable>
      ))}
      <ShowMore list={list} />
    </Sheet>
  );
}
