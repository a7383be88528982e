import type { Project } from "@bqs/domain/projects";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, Tag } from "@/common/components";
import { useFormats } from "@/common/services";
import type { Tone } from "@/common/theme";

const STATUS_TONES = { active: "brand", completed: "success", cancelled: "neutral" } as const;

export function projectTone({ status, blockedTasks, overdueTasks }: Project): Tone {
  return blockedTasks + overdueTasks > 0 ? "danger" : STATUS_TONES[status];
}

export function ProjectTags({ project, children }: { project: Project; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { status, blockedTasks, overdueTasks, nextDueDate, archived } = project;
  return (
    <Row wrap gap="xs">
      {blockedTasks > 0 && <Tag tone="danger" label={t("projects.blockedCount", { count: blockedTasks })} />}
      {overdueTasks > 0 && <Tag tone="danger" label={t("projects.overdueCount", { count: overdueTasks })} />}
      <Tag
        tone={overdueTasks > 0 ? "neutral" : STATUS_TONES[status]}
        label={
          nextDueDate
            ? t(overdueTasks > 0 ? "projects.wasDue" : "projects.nextDue", {
                day: formats.day(nextDueDate),
              })
            : t(`projects.filters.${status}`)
        }
      />
      {archived && <Tag label={t("common.archived")} />}
      {children}
    </Row>
  );
}
