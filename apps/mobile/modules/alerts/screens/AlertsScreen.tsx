import type { Alert, AlertKind, AlertPage } from "@bqs/domain/alerts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Card,
  Col,
  goTo,
  IconButton,
  IconDisc,
  ListPage,
  Pair,
  Row,
  Tag,
  Txt,
  type IconName,
} from "@/common/components";
import { api, useFormats, useServerList, useWrite } from "@/common/services";
import type { Tone } from "@/common/theme";
import { addressOfSubject } from "../services/subjects";

const LOOKS: Record<AlertKind, { icon: IconName; tone: Tone }> = {
  low_stock: { icon: "cube", tone: "danger" },
  quotation_confirmed: { icon: "document-text", tone: "success" },
  task_assigned: { icon: "checkbox", tone: "brand" },
  task_blocked: { icon: "hand-left", tone: "danger" },
  order_changed: { icon: "swap-horizontal", tone: "warning" },
  size_differs: { icon: "resize", tone: "warning" },
  project_completed: { icon: "checkmark", tone: "success" },
  member_joined: { icon: "person", tone: "blue" },
  leave_requested: { icon: "calendar-outline", tone: "violet" },
  leave_decided: { icon: "calendar-outline", tone: "violet" },
};

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const { moment } = useFormats();
  const list = useServerList<Alert, AlertPage>("/alerts");
  const markRead = useWrite((id: string) => api.patch(`/alerts/${id}`, { read: true }));
  const markAllRead = useWrite(() => api.post("/alerts/read"));
  const open = (alert: Alert): void => {
    if (!alert.read) markRead.mutate(alert.id);
    goTo(addressOfSubject(alert));
  };
  return (
    <ListPage
      title={t("common.alerts")}
      actions={
        list.first?.unread ? (
          <IconButton
            icon="checkmark-done"
            color="brand"
            label={t("alerts.markAllRead")}
            onPress={() => markAllRead.mutate()}
          />
        ) : null
      }
      list={list}
      empty={{ icon: "notifications-outline", title: t("alerts.empty"), hint: t("alerts.emptyHint") }}
      renderItem={(alert) => (
        <Card dense edge={alert.read ? undefined : "brand"} onPress={() => open(alert)}>
          <Row gap="md">
            <IconDisc {...LOOKS[alert.kind]} />
            <Col gap="hair" grow>
              <Txt type={alert.read ? "body" : "strong"} numberOfLines={2}>
                {t(`alerts.kinds.${alert.kind}`, { subject: alert.subject })}
              </Txt>
              {alert.detail ? (
                <Txt type="small" numberOfLines={2}>
                  {alert.detail}
                </Txt>
              ) : null}
              <Pair>
                <Txt type="small" color="softInk">
                  {moment(alert.at)}
                </Txt>
                {!alert.read && <Tag tone="brand" label={t("alerts.unread")} />}
              </Pair>
            </Col>
          </Row>
        </Card>
      )}
    />
  );
}
