import { addMonths, monthOf } from "@bqs/domain/common";
import type { SalesReport } from "@bqs/domain/reports";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Chips, Col, Loaded, Page, Pair, Section, Txt } from "@/common/components";
import { useFormats, useServerData } from "@/common/services";
import { SalesChart } from "../components/SalesChart";

const PERIOD_MONTHS = [1, 3, 6, 12];

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const [months, setMonths] = useState(6);
  const to = monthOf(useFormats().today());
  const report = useServerData<SalesReport>("/reports/sales", { from: addMonths(to, 1 - months), to });
  const periods = PERIOD_MONTHS.map((count) => ({
    value: count,
    label: count === 1 ? t("reports.thisMonth") : t("reports.lastMonths", { count }),
  }));
  return (
    <Page title={t("reports.title")}>
      <Chips options={periods} value={months} onChange={setMonths} />
      <Loaded query={report}>{(data) => <Figures report={data} />}</Loaded>
    </Page>
  );
}

function Figure({ label, value, hint }: { label: string; value: string; hint: string }): ReactElement {
  return (
    <Col gap="hair">
      <Pair>
        <Txt type="strong">{label}</Txt>
        <Txt type="subheading" figure>
          {value}
        </Txt>
      </Pair>
      <Txt type="small" color="softInk">
        {hint}
      </Txt>
    </Col>
  );
}

function Figures({ report }: { report: SalesReport }): ReactElement {
  const { t } = useTranslation();
  const { money, number } = useFormats();
  const { salesTotal, leads, quotations, topItems } = report;
  return (
    <>
      <Section>
        <Figure label={t("reports.sales")} value={money(salesTotal)} hint={t("reports.salesHint")} />
        {salesTotal > 0 ? <SalesChart months={report.salesByMonth} /> : <Txt>{t("reports.noSales")}</Txt>}
      </Section>
      <Card edge="success">
        <Figure
          label={t("reports.payments")}
          value={money(report.paymentsReceived)}
          hint={t("reports.paymentsHint")}
        />
      </Card>
      <Card edge="violet">
        <Figure
          label={t("reports.conversion")}
          value={`${number(leads.conversionPct)}%`}
          hint={t("reports.conversionHint", leads)}
        />
      </Card>
      <Card edge="blue">
        <Figure
          label={t("reports.quotations")}
          value={t("reports.confirmedOfSent", quotations)}
          hint={t("reports.quotationsHint")}
        />
      </Card>
      <Section title={t("reports.topItems")}>
        <Txt type="small" color="softInk">
          {t(topItems.length > 0 ? "reports.topItemsHint" : "reports.noSales")}
        </Txt>
        {topItems.map(({ itemId, name, qty, total }) => (
          <Pair key={itemId ?? name} least={140}>
            <Col gap="hair">
              <Txt numberOfLines={2}>{name}</Txt>
              <Txt type="small" color="softInk">
                {t("reports.sold", { qty: number(qty) })}
              </Txt>
            </Col>
            <Txt type="strong" figure>
              {money(total)}
            </Txt>
          </Pair>
        ))}
      </Section>
    </>
  );
}
