import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useConnection } from "../services/connection";
import { radius, space, useColors } from "../theme";
import { ActionButton, type Action } from "./Buttons";
import { Icon, type IconName } from "./Icon";
import { Col } from "./Layout";
import { Txt } from "./Txt";

export interface EmptyProps {
  icon?: IconName;
  title: string;
  hint?: string;
  action?: Action;
  otherAction?: Action;
}

export function Empty({
  icon = "file-tray-outline",
  title,
  hint,
  action,
  otherAction,
}: EmptyProps): ReactElement {
  return (
    <Col style={{ alignItems: "center", padding: space.xl }}>
      <Icon name={icon} size={44} color="hint" />
      <Txt type="subheading" center>
        {title}
      </Txt>
      {hint ? (
        <Txt type="small" color="softInk" center>
          {hint}
        </Txt>
      ) : null}
      {action && <ActionButton kind="soft" {...action} />}
      {otherAction && <ActionButton kind="plain" {...otherAction} />}
    </Col>
  );
}

/** Skeleton rows while waiting, or what went wrong. */
export function NotLoaded({ error, refetch }: { error: Error | null; refetch(): unknown }): ReactElement {
  const { t } = useTranslation();
  const bone = { height: 72, borderRadius: radius.md, backgroundColor: useColors().tintStrong };
  if (useConnection().isOffline) {
    return (
      <Empty
        icon="cloud-offline-outline"
        title={t("offline.nothingKept")}
        hint={t("offline.nothingKeptHint")}
      />
    );
  }
  if (error) {
    return (
      <Empty
        icon="cloud-offline-outline"
        title={t("common.loadFailed")}
        hint={error.message}
        action={{ label: t("common.retry"), onPress: () => void refetch() }}
      />
    );
  }
  return (
    <Col role="progressbar" aria-label={t("common.loading")}>
      {[1, 0.7, 0.4].map((opacity) => (
        <View key={opacity} style={[bone, { opacity }]} />
      ))}
    </Col>
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown; isFetchedAfterMount?: boolean };
  /** For a form, which reads its values once: waits until the server has answered or failed. */
  fresh?: boolean;
  children(data: Data): ReactNode;
}

export function Loaded<Data>({ query, fresh, children }: LoadedProps<Data>): ReactNode {
  return query.data === undefined || (fresh && !query.isFetchedAfterMount) ? (
    <NotLoaded error={query.error} refetch={query.refetch} />
  ) : (
    children(query.data)
  );
}
