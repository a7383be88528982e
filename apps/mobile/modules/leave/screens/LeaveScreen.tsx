import type { Page } from "@bqs/domain/common";
import { LEAVE_STATUSES, type Leave, type LeavePage, type LeaveStatus } from "@bqs/domain/leave";
import type { Task } from "@bqs/domain/tasks";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, ListPage, type Choice } from "@/common/components";
import { api, useMay, useServerList, useWrite } from "@/common/services";
import { HandOverSheet } from "@/modules/tasks";
import { LeaveCard } from "../components/LeaveCard";

type Filter = LeaveStatus | "archived" | undefined;

/** Gives the leave back when open tasks fall due in it. */
async function approveLeave(leave: Leave): Promise<Leave | undefined> {
  const { userId: assigneeId, from: dueFrom, to: dueTo } = leave;
  const due = await api.get<Page<Task>>("/tasks", { assigneeId, dueFrom, dueTo, open: true, limit: 1 });
  await api.patch(`/leave/${leave.id}`, { status: "approved" });
  return due.items.length > 0 ? leave : undefined;
}

export function LeaveScreen(): ReactElement {
  const { t } = useTranslation();
  const isOwner = useMay("owner");
  const [filter, setFilter] = useState<Filter>();
  const [clashing, setClashing] = useState<Leave>();
  const archived = filter === "archived";
  const list = useServerList<Leave, LeavePage>("/leave", archived ? { archived } : { status: filter });
  const approve = useWrite(approveLeave, { onSuccess: setClashing });
  const counts = archived ? undefined : list.first?.counts;
  const filters: Choice<Filter>[] = [
    { value: undefined, label: t("common.all") },
    ...LEAVE_STATUSES.map((value) => ({ value, label: t(`leave.status.${value}`), count: counts?.[value] })),
    { value: "archived", label: t("common.archived") },
  ];
  const add = isOwner ? undefined : { label: t("leave.request"), onPress: () => router.push("/leave/new") };
  return (
    <>
      <ListPage
        title={t("common.places.leave")}
        filters={<Chips options={filters} value={filter} onChange={setFilter} />}
        list={list}
        add={add}
        empty={{
          icon: "calendar-outline",
          title: t("leave.empty"),
          hint: isOwner ? t("leave.emptyHint") : undefined,
          action: add,
        }}
        renderItem={(leave) => (
          <LeaveCard
            leave={leave}
            approving={approve.isPending && approve.variables.id === leave.id}
            onApprove={() => approve.mutate(leave)}
          />
        )}
      />
      {clashing && (
        <HandOverSheet
          person={{ id: clashing.userId, name: clashing.userName }}
          from={clashing.from}
          to={clashing.to}
          onClose={() => setClashing(undefined)}
        />
      )}
    </>
  );
}
