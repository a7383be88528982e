import type { OwnerHome } from "@bqs/domain/home";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Card, Row, Txt } from "@/common/components";
import { useFormats } from "@/common/services";
import { StockRow } from "@/modules/stock";
import { FigureTile } from "./FigureTile";
import { NeedsAttention } from "./NeedsAttention";

const goTo = (address: string) => (): void => router.navigate(address);

export function OwnerOverview({ home }: { home: OwnerHome }): ReactElement {
  const { t } = useTranslation();
  const { money, number } = useFormats();
  const { attendance, tasks, stock, unpaid, sales } = home;
  return (
    <>
      <Row gap="md" wrap style={{ alignItems: "stretch" }}>
        <FigureTile
          icon="checkbox-outline"
          tone="brand"
          label={t("home.openTasks")}
          value={tasks.open > 0 ? number(tasks.open) : null}
          onPress={goTo("/projects")}
          firstStep={{ label: t("home.planJob"), onPress: goTo("/projects") }}
        />
        <FigureTile
          icon="people-outline"
          tone="violet"
          label={t("home.attendance")}
          value={attendance.employees > 0 ? t("home.attendanceOf", attendance) : null}
          onPress={goTo("/attendance")}
          firstStep={{ label: t("home.invite"), onPress: goTo("/team") }}
        />
        <FigureTile
          icon="trending-up-outline"
          tone="success"
          label={t("home.sales")}
          value={sales.count > 0 ? money(sales.total) : null}
          onPress={goTo("/reports")}
          firstStep={{ label: t("home.addQuotation"), onPress: goTo("/quotations/new") }}
        />
        <FigureTile
          icon="receipt-outline"
          tone="blue"
          label={t("home.unpaid")}
          value={unpaid.count > 0 ? money(unpaid.total) : null}
          onPress={goTo("/invoices?status=due")}
          firstStep={{ label: t("home.addInvoice"), onPress: goTo("/invoices/new") }}
        />
      </Row>
      <NeedsAttention home={home} />
      <Row between>
        <Txt type="subheading" role="heading">
          {t("home.lowStock")}
        </Txt>
        {stock.lowCount > 0 && (
          <ActionButton kind="plain" label={t("home.seeAll")} onPress={goTo("/stock?filter=low")} />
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
            <ActionButton kind="soft" label={t("home.addItem")} onPress={goTo("/stock/new")} />
          )}
        </Card>
      )}
    </>
  );
}
