import { addMonths, monthOf } from "@bqs/domain/common";
import type { LedgerEntry, LedgerPage } from "@bqs/domain/ledger";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip, IconButton, ListPage, Row, Txt } from "@/common/components";
import { useFormats, useServerList } from "@/common/services";
import { space } from "@/common/theme";
import { ExpenseSheet } from "../components/ExpenseSheet";
import { EntryRow, TotalsCard } from "../components/LedgerCards";

export function LedgerScreen(): ReactElement {
  const { t } = useTranslation();
  const { today, day } = useFormats();
  const [month, setMonth] = useState(monthOf(today()));
  const [archived, setArchived] = useState(false);
  const [editing, setEditing] = useState<{ expense?: LedgerEntry }>();
  // Archived entries are listed from every month, or nobody would find one again.
  const list = useServerList<LedgerEntry, LedgerPage>("/ledger", archived ? { archived } : { month });
  const add = { label: t("ledger.addExpense"), onPress: () => setEditing({}) };
  const open = (entry: LedgerEntry): void =>
    entry.invoiceId ? router.push(`/invoices/${entry.invoiceId}`) : setEditing({ expense: entry });
  return (
    <>
      <ListPage
        title={t("ledger.title")}
        actions={
          <Row style={{ marginRight: space.md }}>
            <Chip
              role="checkbox"
              label={t("common.archived")}
              selected={archived}
              onPress={() => setArchived(!archived)}
            />
          </Row>
        }
        list={list}
        filters={
          !archived && (
            <Row between>
              <IconButton
                icon="chevron-back"
                label={t("ledger.previousMonth")}
                onPress={() => setMonth(addMonths(month, -1))}
              />
              <Txt type="subheading">{day(`${month}-01`, "MMMM yyyy")}</Txt>
              <IconButton
                icon="chevron-forward"
                label={t("ledger.nextMonth")}
                onPress={() => setMonth(addMonths(month, 1))}
              />
            </Row>
          )
        }
        header={archived ? undefined : list.first && <TotalsCard totals={list.first.totals} />}
        renderItem={(entry) => <EntryRow entry={entry} onPress={() => open(entry)} />}
        empty={
          archived
            ? { title: t("ledger.noneArchived") }
            : { icon: "wallet-outline", title: t("ledger.empty"), hint: t("ledger.emptyHint"), action: add }
        }
        add={add}
      />
      {editing && (
        <ExpenseSheet
          {...editing}
          onSaved={(date) => setMonth(monthOf(date))}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
