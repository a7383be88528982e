import type { Alert, AlertPage } from "@bqs/domain/alerts";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, IconButton, ListPage, Row, Tag, Txt } from "@/common/components";
import { api, useFormats, useServerList, useWrite } from "@/common/services";
import { addressOfSubject } from "../services/subjects";

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const { moment } = useFormats();
  const list = useServerList<Alert, AlertPage>("/alerts");
  const markRead = useWrite((id: string) => api.patch(`/alerts/${id}`, { read: true }));
  const markAllRead = useWrite(() => api.post("/alerts/read"));
  const open = (alert: Alert): void => {
    if (!alert.read) markRead.mutate(alert.id);
    router.navigate(addressOfSubject(alert));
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
        <Card edge={alert.read ? "neutral" : "brand"} onPress={() => open(alert)}>
          <Row between>
            <Txt type="strong">{t(`alerts.kinds.${alert.kind}`, { subject: alert.subject })}</Txt>
            {!alert.read && <Tag tone="brand" label={t("alerts.unread")} />}
          </Row>
          <Txt type="small" color="softInk">
            {[alert.detail, moment(alert.at)].filter(Boolean).join(" · ")}
          </Txt>
        </Card>
      )}
    />
  );
}
