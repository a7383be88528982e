import { daysBetween } from "@bqs/domain/common";
import { leaveDates, type Leave, type LeaveChanges, type LeaveStatus } from "@bqs/domain/leave";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, ask, Card, Col, IconButton, Pair, Row, Tag, Txt } from "@/common/components";
import { api, useMay, useWrite } from "@/common/services";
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
  const isOwner = useMay("owner");
  const { id, from, to, status, archived } = leave;
  const change = useWrite((changes: LeaveChanges) => api.patch(`/leave/${id}`, changes));
  const cancel = useWrite(() => api.post(`/leave/${id}/cancel`));
  const dates = leaveDates(leave);
  const agrees = (title: string, yes: string): Promise<boolean> =>
    ask({ title, message: `${leave.userName}, ${dates}`, yes, no: t("leave.keep"), danger: true });

  async function askToReject(): Promise<void> {
    if (await agrees(t("leave.rejectTitle"), t("leave.reject"))) change.mutate({ status: "rejected" });
  }
  async function askToCancel(): Promise<void> {
    if (await agrees(t("leave.cancelTitle"), t("leave.cancel"))) cancel.mutate();
  }

  const isToDecide = isOwner && status === "pending";
  return (
    <Card dense edge={STATUS_TONE[status]}>
      <Pair least={180}>
        <Col gap="hair">
          <Row wrap style={{ rowGap: 0 }}>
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
        </Col>
        <Row style={{ gap: 0 }}>
          {status === (isOwner ? "approved" : "pending") && (
            <IconButton
              icon="close-circle-outline"
              color="danger"
              label={t("leave.cancel")}
              onPress={askToCancel}
            />
          )}
          {isOwner && !isToDecide && (
            <IconButton
              icon={archived ? "arrow-undo-outline" : "archive-outline"}
              label={t(archived ? "common.restore" : "common.archive")}
              onPress={() => change.mutate({ archived: !archived })}
            />
          )}
        </Row>
      </Pair>
      {isToDecide && (
        <Row style={{ marginVertical: space.xs }}>
          <ActionButton grow kind="soft" tone="danger" label={t("leave.reject")} onPress={askToReject} />
          <ActionButton grow label={t("leave.approve")} busy={approving} onPress={onApprove} />
        </Row>
      )}
    </Card>
  );
}
