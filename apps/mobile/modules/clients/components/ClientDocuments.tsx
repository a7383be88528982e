import type { Invoice } from "@bqs/domain/invoices";
import type { Project } from "@bqs/domain/projects";
import { PENDING_NUMBER, type Quotation } from "@bqs/domain/quotations";
import { dayIn } from "@bqs/domain/common";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Empty, NotLoaded, Row, Tag, Txt, UnderlinedTabs } from "@/common/components";
import { useBusiness, useFormats, useMay, useServerList } from "@/common/services";
import type { Tone } from "@/common/theme";
import { ShowMore } from "./ShowMore";

const KINDS = ["quotations", "projects", "invoices"] as const;
type Kind = (typeof KINDS)[number];

const STATUS_TONES = {
  draft: "neutral",
  sent: "blue",
  confirmed: "success",
  rejected: "danger",
  withdrawn: "neutral",
  active: "brand",
  completed: "success",
  cancelled: "neutral",
  unpaid: "brand",
  partly_paid: "warning",
  paid: "success",
  void: "neutral",
} satisfies Record<string, Tone>;

interface Summary {
  title: string;
  figure: string;
  date: string;
  status: keyof typeof STATUS_TONES;
}

/** A seller sees quotations only. */
export function ClientDocuments({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const { money, day } = useFormats();
  const { timeZone } = useBusiness();
  const [chosen, setChosen] = useState<Kind>("quotations");
  const isOwner = useMay("owner");
  const kind = isOwner ? chosen : "quotations";
  return (
    <>
      {isOwner ? (
        <UnderlinedTabs
          options={KINDS.map((value) => ({ value, label: t(`clients.documents.${value}`) }))}
          value={kind}
          onChange={setChosen}
        />
      ) : (
        <Txt type="subheading" role="heading">
          {t("clients.documents.quotations")}
        </Txt>
      )}
      {kind === "quotations" && (
        <DocumentList<Quotation>
          {...{ kind, clientId }}
          summarise={({ number, total, validUntil, status, withdrawnAt }) => ({
            title: number ?? PENDING_NUMBER,
            figure: money(total),
            date: t("clients.documents.validUntil", { date: day(validUntil) }),
            status: withdrawnAt ? "withdrawn" : status,
          })}
        />
      )}
      {kind === "projects" && (
        <DocumentList<Project>
          {...{ kind, clientId }}
          summarise={({ title, progress, createdAt, status }) => ({
            title,
            figure: `${progress}%`,
            date: t("clients.documents.started", { date: day(dayIn(createdAt, timeZone)) }),
            status,
          })}
        />
      )}
      {kind === "invoices" && (
        <DocumentList<Invoice>
          {...{ kind, clientId }}
          summarise={({ number, total, dueDate, status }) => ({
            title: number,
            figure: money(total),
            date: t("clients.documents.due", { date: day(dueDate) }),
            status,
          })}
        />
      )}
    </>
  );
}

function DocumentList<Item extends { id: string }>({
  kind,
  clientId,
  summarise,
}: {
  kind: Kind;
  clientId: string;
  summarise(item: Item): Summary;
}): ReactElement {
  const { t } = useTranslation();
  const list = useServerList<Item>(`/${kind}`, { clientId, limit: 10 });
  if (!list.first) return <NotLoaded {...list} />;
  if (list.items.length === 0) return <Empty title={t(`clients.documents.none.${kind}`)} />;
  return (
    <>
      {list.items.map((item) => {
        const { title, figure, date, status } = summarise(item);
        return (
          <Card key={item.id} edge={STATUS_TONES[status]} onPress={() => router.push(`/${kind}/${item.id}`)}>
            <Row between>
              <Txt type="strong">{title}</Txt>
              <Txt type="strong" figure>
                {figure}
              </Txt>
            </Row>
            <Row between>
              <Txt type="small" color="softInk">
                {date}
              </Txt>
              <Tag label={t(`clients.documents.status.${status}`)} tone={STATUS_TONES[status]} />
            </Row>
          </Card>
        );
      })}
      <ShowMore list={list} />
    </>
  );
}
