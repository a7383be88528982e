import { daysBetween } from "@bqs/domain/common";
import type { Leave, LeaveChanges, LeaveStatus } from "@bqs/domain/leave";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, ask, Card, Row, Tag, Txt } from "@/common/components";
import { api, useFormats, useMay, useWrite } from "@/common/services";
import { space, type Tone } from "@/common/theme";

const STATUS_TONE: Record<LeaveStatus, Tone> = {
  pending: "warning",
  approved: "success",
  rejected: "danger",
  cancelled: "neutral",
};

interface Props {
  leave: Leave;
  approving: boolean;
  onApprove(): void;
}

export function LeaveCard({ leave, approving, onApprove }: Props): ReactElement {
  const { t } = useTranslation();
  const { day } = useFormats();
  const isOwner = useMay("owner");
  const { id, from, to, status, archived } = leave;
  const change = useWrite((changes: LeaveChanges) => api.patch(`/leave/${id}`, changes));
  const cancel = useWrite(() => api.post(`/leave/${id}/cancel`));
  const dates = from === to ? day(from) : `${day(from)} – ${day(to)}`;
  const agrees = (title: string, yes: string): Promise<boolean> =>
    ask({ title, message: `${leave.userName}, ${dates}`, yes, no: t("leave.keep"), danger: true });

  async function askToReject(): Promise<void> {
    if (await agrees(t("leave.rejectTitle"), t("leave.reject"))) change.mutate({ status: "rejected" });
  }
  async function askToCancel(): Promise<void> {
    if (await agrees(t("leave.cancelTitle"), t("leave.cancel"))) cancel.mutate();
  }

  return (
    <Card edge={STATUS_TONE[status]}>
      <Row between>
        <Txt type="strong">{isOwner ? leave.userName : dates}</Txt>
        <Tag tone={STATUS_TONE[status]} label={t(`leave.status.${status}`)} />
      </Row>
      {isOwner && <Txt type="label">{dates}</Txt>}
      <Txt type="small" color="softInk">
        {[
          t("leave.days", { count: daysBetween(from, to) + 1 }),
          t(`leave.types.${leave.type}`),
          leave.reason,
        ].join(" · ")}
      </Txt>
      {isOwner && status === "pending" ? (
        <Row style={{ marginTop: space.xs }}>
          <ActionButton grow kind="soft" tone="danger" label={t("leave.reject")} onPress={askToReject} />
          <ActionButton grow label={t("leave.approve")} busy={approving} onPress={onApprove} />
        </Row>
      ) : (
        <Row style={{ justifyContent: "flex-end" }}>
          {status === (isOwner ? "approved" : "pending") && (
            <ActionButton kind="plain" tone="danger" label={t("leave.cancel")} onPress={askToCancel} />
          )}
          {isOwner && (
            <ActionButton
              kind="plain"
              label={t(archived ? "common.restore" : "common.archive")}
              onPress={() => change.mutate({ archived: !archived })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
