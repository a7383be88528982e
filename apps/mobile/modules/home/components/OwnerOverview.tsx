import type { OwnerHome } from "@bqs/domain/home";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Card, Row, Txt } from "@/common/components";
import { useFormats } from "@/common/services";
import { StockRow } from "@/modules/stock";
import { FigureTile } from "./FigureTile";
import { NeedsAttention } from "./NeedsAttention";
import { QuickActions } from "./QuickActions";

const opens = (address: string) => (): void => router.navigate(address);

export function OwnerOverview({ home }: { home: OwnerHome }): ReactElement {
  const { t } = useTranslation();
  const { money, number } = useFormats();
  const { attendance, tasks, stock, unpaid, sales } = home;
  // Only a new business is offered first steps. In a working one, nothing is a figure too.
  const isShown = (count: number): boolean => count > 0 || home.projects.any;
  return (
    <>
      <Row gap="md" wrap style={{ alignItems: "stretch" }}>
        <FigureTile
          icon="checkbox-outline"
          tone="brand"
          label={t("home.openTasks")}
          value={isShown(tasks.open) ? number(tasks.open) : null}
          onPress={opens("/projects")}
          firstStep={{ label: t("home.planJob"), onPress: opens("/projects") }}
        />
        <FigureTile
          icon="people-outline"
          tone="violet"
          label={t("home.attendance")}
          value={attendance.employees > 0 ? t("home.attendanceOf", attendance) : null}
          onPress={opens("/attendance")}
          firstStep={{ label: t("home.invite"), onPress: opens("/team") }}
        />
        <FigureTile
          icon="trending-up-outline"
          tone="success"
          label={t("home.sales")}
          value={isShown(sales.count) ? money(sales.total) : null}
          onPress={opens("/reports")}
          firstStep={{ label: t("home.addQuotation"), onPress: opens("/quotations/new") }}
        />
        <FigureTile
          icon="receipt-outline"
          tone="blue"
          label={t("home.unpaid")}
          value={isShown(unpaid.count) ? money(unpaid.total) : null}
          onPress={opens("/invoices?status=due")}
          firstStep={{ label: t("home.addInvoice"), onPress: opens("/invoices/new") }}
        />
      </Row>
      <NeedsAttention home={home} />
      <QuickActions />
      <Row between>
        <Txt type="subheading" role="heading">
          {t("home.lowStock")}
        </Txt>
        {stock.lowCount > 0 && (
          <ActionButton kind="plain" label={t("home.seeAll")} onPress={opens("/stock?filter=low")} />
        )}
      </Row>
      {stock.lowItems.map((item) => (
        <StockRow key={item.id} item={item} />
      ))}
      {stock.lowCount === 0 && (
        <Card edge="warning">
          <Txt type="small" color="softInk">
            {t(stock.itemCount > 0 ? "home.stockFine" : "home.nothingYet")}
          </Txt>
          {stock.itemCount === 0 && (
            <ActionButton kind="soft" label={t("home.addItem")} onPress={opens("/stock/new")} />
          )}
        </Card>
      )}
    </>
  );
}
