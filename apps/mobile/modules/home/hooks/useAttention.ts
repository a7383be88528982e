import type { OwnerHome } from "@bqs/domain/home";
import type { Task } from "@bqs/domain/tasks";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/common/services";
import type { Tone } from "@/common/theme";

export interface Concern {
  title: string;
  detail?: string;
  /** Why a task is blocked. */
  reason?: string;
  address: string;
}

export interface ConcernGroup {
  kind: "blocked" | "overdue" | "toPlan" | "toSettle" | "short" | "leave";
  tone: Tone;
  rows: Concern[];
  /** How many more there are, and where they are listed. */
  more: number;
  listAddress: string;
}

/** What the owner should deal with, the most urgent first. */
export function useAttention({ tasks, projects, pendingLeave }: OwnerHome): ConcernGroup[] {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { toPlan, toSettle, short } = projects;
  const taskRow = (task: Task): Concern => ({
    title: `${task.title} · ${task.assigneeName}`,
    detail: task.projectTitle,
    reason: task.blockedNote,
    address: `/tasks/${task.id}`,
  });
  const groups: ConcernGroup[] = [
    {
      kind: "blocked",
      tone: "danger",
      rows: tasks.blockedTasks.map(taskRow),
      more: tasks.blocked - tasks.blockedTasks.length,
      listAddress: "/projects?filter=blocked",
    },
    {
      kind: "overdue",
      tone: "danger",
      rows: tasks.overdueTasks
        .filter(({ id }) => !tasks.blockedTasks.some((task) => task.id === id))
        .map(taskRow),
      more: tasks.overdue - tasks.overdueTasks.length,
      listAddress: "/projects?filter=overdue",
    },
    {
      kind: "toPlan",
      tone: "brand",
      rows: toPlan.items.map(({ id, number, clientName, total }) => ({
        title: clientName,
        detail: `${number} · ${money(total)}`,
        address: `/projects/new?quotationId=${id}`,
      })),
      more: toPlan.count - toPlan.items.length,
      listAddress: "/projects?filter=toPlan",
    },
    {
      kind: "toSettle",
      tone: "blue",
      rows: toSettle.items.map(({ id, title }) => ({
        title,
        detail: t("home.settleHint"),
        address: `/stock/settle?projectId=${id}`,
      })),
      more: toSettle.count - toSettle.items.length,
      listAddress: "/projects?filter=completed",
    },
    {
      kind: "short",
      tone: "warning",
      rows: short.items.map(({ id, title }) => ({
        title,
        detail: t("home.shortHint"),
        address: `/projects/${id}?tab=materials`,
      })),
      more: short.count - short.items.length,
      listAddress: "/stock/to-buy",
    },
    {
      kind: "leave",
      tone: "violet",
      rows:
        pendingLeave > 0
          ? [{ title: t("home.leaveRequests", { count: pendingLeave }), address: "/leave" }]
          : [],
      more: 0,
      listAddress: "/leave",
    },
  ];
  return groups.filter(({ rows, more }) => rows.length + more > 0);
}
