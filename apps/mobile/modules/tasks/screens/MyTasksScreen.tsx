import { groupOf } from "@bqs/domain/tasks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListPage } from "@/common/components";
import { useFormats } from "@/common/services";
import { TaskRow } from "../components/TaskRow";
import { useMyTasks } from "../hooks/useTasks";

export function MyTasksScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useFormats().today();
  return (
    <ListPage
      title={t("tasks.title")}
      list={useMyTasks()}
      groupOf={(task) => t(`tasks.groups.${groupOf(task, today)}`)}
      renderItem={(task) => <TaskRow task={task} />}
      empty={{ icon: "checkbox-outline", title: t("tasks.empty"), hint: t("tasks.emptyHint") }}
    />
  );
}
