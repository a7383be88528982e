import type { Invoice } from "@bqs/domain/invoices";
import type { Project } from "@bqs/domain/projects";
import { PENDING_NUMBER, type Quotation } from "@bqs/domain/quotations";
import { dayIn } from "@bqs/domain/common";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Empty, NotLoaded, Pair, ShowMore, Tag, Txt, UnderlinedTabs } from "@/common/components";
import { useBusiness, useFormats, useMay, useServerList } from "@/common/services";
import { summaryOf } from "@/common/services/drafts";
import type { Tone } from "@/common/theme";
import { useUnsentDrafts } from "../hooks/useUnsentDrafts";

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

type Listed = Summary & { id: string };

/** A seller sees quotations only. */
export function ClientDocuments({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const { money, day } = useFormats();
  const { timeZone } = useBusiness();
  const [chosen, setChosen] = useState<Kind>("quotations");
  const isOwner = useMay("owner");
  const kind = isOwner ? chosen : "quotations";
  const onThisPhone = useUnsentDrafts(clientId)
    .filter(({ base }) => !base)
    .map((draft): Listed => ({
      id: draft.id,
      title: PENDING_NUMBER,
      figure: money(summaryOf(draft).total),
      date: t(draft.refusal ? "quotations.drafts.refused" : "quotations.drafts.waiting"),
      status: "draft",
    }));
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
          {...{ kind, clientId, onThisPhone }}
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
  onThisPhone = [],
  summarise,
}: {
  kind: Kind;
  clientId: string;
  onThisPhone?: Listed[];
  summarise(item: Item): Summary;
}): ReactElement {
  const { t } = useTranslation();
  const list = useServerList<Item>(`/${kind}`, { clientId, limit: 10 });
  const rows = [...onThisPhone, ...list.items.map((item) => ({ id: item.id, ...summarise(item) }))];
  if (rows.length === 0)
    return list.first ? <Empty title={t(`clients.documents.none.${kind}`)} /> : <NotLoaded {...list} />;
  return (
    <>
      {rows.map(({ id, title, figure, date, status }) => (
        <Card key={id} edge={STATUS_TONES[status]} onPress={() => router.push(`/${kind}/${id}`)}>
          <Pair>
            <Txt type="strong">{title}</Txt>
            <Txt type="strong" figure>
              {figure}
            </Txt>
          </Pair>
          <Pair>
            <Txt type="small" color="softInk">
              {date}
            </Txt>
            <Tag label={t(`clients.documents.status.${status}`)} tone={STATUS_TONES[status]} />
          </Pair>
        </Card>
      ))}
      <ShowMore list={list} />
    </>
  );
}
