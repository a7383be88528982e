import type { LedgerEntry, LedgerTotals } from "@bqs/domain/ledger";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Pair, Txt } from "@/common/components";
import { useFormats } from "@/common/services";

export function TotalsCard({ totals }: { totals: LedgerTotals }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  return (
    <Card>
      {(["income", "expense", "net"] as const).map((name) => {
        const type = name === "net" ? "subheading" : "body";
        return (
          <Pair key={name}>
            <Txt type={type}>{t(`ledger.${name}`)}</Txt>
            <Txt type={type} figure>
              {money(totals[name])}
            </Txt>
          </Pair>
        );
      })}
    </Card>
  );
}

export function EntryRow({ entry, onPress }: { entry: LedgerEntry; onPress(): void }): ReactElement {
  const { money, day } = useFormats();
  const change = entry.kind === "income" ? entry.amount : -entry.amount;
  const tone = change > 0 ? "success" : "danger";
  return (
    <Card edge={tone} onPress={onPress}>
      <Pair>
        <Txt type="strong" numberOfLines={2}>
          {entry.category}
        </Txt>
        <Txt type="strong" color={tone} figure>
          {change > 0 ? `+${money(change)}` : money(change)}
        </Txt>
      </Pair>
      <Txt type="small" color="softInk" numberOfLines={2}>
        {[day(entry.date), entry.note].filter(Boolean).join(" · ")}
      </Txt>
    </Card>
  );
}
