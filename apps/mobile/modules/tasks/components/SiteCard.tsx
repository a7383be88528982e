import type { TaskDetail } from "@bqs/domain/tasks";
import { setStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FactRow, keepNumberWhole, Section, showToast } from "@/common/components";
import { dial } from "@/common/services/dial";
import { useMay, useWrite } from "@/common/services";
import { taskService } from "../hooks/useTasks";
import { PersonPicker } from "./PersonPicker";

export function SiteCard({ task }: { task: TaskDetail }): ReactElement {
  const { t } = useTranslation();
  const isOwner = useMay("owner");
  const { client, siteAddress, instructions } = task;
  const call = (): void => dial(client.phone);
  const copyAddress = (): void =>
    void setStringAsync(siteAddress).then((copied) => copied && showToast(t("tasks.addressCopied")));
  return (
    <Section>
      {isOwner && (
        <>
          <Assignee task={task} />
          <FactRow
            icon="construct-outline"
            label={t("tasks.project")}
            value={keepNumberWhole(task.projectTitle)}
            onPress={() => router.push(`/projects/${task.projectId}`)}
          />
        </>
      )}
      <FactRow icon="person-outline" label={t("tasks.client")} value={client.name} />
      {client.phone ? (
        <FactRow icon="call-outline" label={t("tasks.call")} value={client.phone} onPress={call} />
      ) : null}
      {siteAddress ? (
        <FactRow
          icon="location-outline"
          label={t("tasks.address")}
          value={siteAddress}
          onPress={copyAddress}
        />
      ) : null}
      {instructions ? (
        <FactRow icon="information-circle-outline" label={t("tasks.instructions")} value={instructions} />
      ) : null}
    </Section>
  );
}

function Assignee({ task }: { task: TaskDetail }): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const reassign = useWrite((assigneeId: string) => taskService.change(task.id, { assigneeId }), {
    done: t("common.saved"),
  });
  return (
    <>
      <FactRow
        icon="hammer-outline"
        label={t("tasks.tapToReassign")}
        value={task.assigneeName}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PersonPicker
          day={task.overdue ? undefined : task.dueDate}
          value={task.assigneeId}
          onPick={({ id }) => reassign.mutate(id)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
