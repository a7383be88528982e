import type { OwnerHome } from "@bqs/domain/home";
import type { Task } from "@bqs/domain/tasks";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Col, Icon, Row, Section, Tag, Touchable, Txt } from "@/common/components";
import { useFormats } from "@/common/services";
import { size, type Tone } from "@/common/theme";

interface Group {
  kind: "blocked" | "overdue" | "toPlan" | "toSettle" | "short" | "leave";
  tone: Tone;
  count: number;
  rows: { title: string; detail?: string; address: string }[];
}

export function NeedsAttention({ home: { tasks, projects, pendingLeave } }: { home: OwnerHome }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { toPlan, toSettle, short } = projects;
  const taskRow = (task: Task): Group["rows"][number] => ({
    title: task.title,
    detail: `${task.assigneeName} · ${task.projectTitle}`,
    address: `/tasks/${task.id}`,
  });
  const leaveRows =
    pendingLeave > 0 ? [{ title: t("home.leaveRequests", { count: pendingLeave }), address: "/leave" }] : [];
  const groups: Group[] = [
    { kind: "blocked", tone: "danger", count: tasks.blocked, rows: tasks.blockedTasks.map(taskRow) },
    { kind: "overdue", tone: "danger", count: tasks.overdue, rows: tasks.overdueTasks.map(taskRow) },
    {
      kind: "toPlan",
      tone: "brand",
      count: toPlan.count,
      rows: toPlan.items.map(({ id, number, clientName, total }) => ({
        title: clientName,
        detail: `${number} · ${money(total)}`,
        address: `/projects/new?quotationId=${id}`,
      })),
    },
    {
      kind: "toSettle",
      tone: "blue",
      count: toSettle.count,
      rows: toSettle.items.map(({ id, title }) => ({
        title,
        detail: t("home.settleHint"),
        address: `/stock/settle?projectId=${id}`,
      })),
    },
    {
      kind: "short",
      tone: "warning",
      count: short.count,
      rows: short.items.map(({ id, title }) => ({
        title,
        detail: t("home.shortHint"),
        address: `/projects/${id}`,
      })),
    },
    { kind: "leave", tone: "violet", count: leaveRows.length, rows: leaveRows },
  ];
  if (groups.every(({ count }) => count === 0)) return null;
  const notShown = groups.reduce((sum, { count, rows }) => sum + count - rows.length, 0);

  return (
    <Section title={t("home.attention")}>
      {groups.flatMap(({ kind, tone, rows }) =>
        rows.map(({ title, detail, address }) => (
          <Touchable key={kind + address} onPress={() => router.navigate(address)}>
            <Row style={{ minHeight: size.target }}>
              <Col gap="hair" grow>
                <Txt type="strong" numberOfLines={1}>
                  {title}
                </Txt>
                {detail ? (
                  <Txt type="small" color="softInk" numberOfLines={2}>
                    {detail}
                  </Txt>
                ) : null}
              </Col>
              <Tag tone={tone} label={t(`home.${kind}`)} />
              <Icon name="chevron-forward" size={18} />
            </Row>
          </Touchable>
        )),
      )}
      {notShown > 0 && (
        <ActionButton
          kind="plain"
          label={t("home.more", { count: notShown })}
          onPress={() => router.navigate("/projects")}
        />
      )}
    </Section>
  );
}
