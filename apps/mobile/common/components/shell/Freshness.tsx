import { addDays, dayIn } from "@bqs/domain/common";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDataTime } from "../../services/cache/useDataTime";
import { useConnection } from "../../services/connection";
import { useFormats } from "../../services/format";
import { useLive } from "../../services/live";
import { useBusiness } from "../../services/queries";
import { space, useColors } from "../../theme";
import { Tag } from "../Cards";
import { Icon } from "../Icon";
import { Row } from "../Layout";
import { Txt } from "../Txt";

/** How old the data on screen is: in full, and short enough for the header. */
function useDataAge(): { full: string; short: string } {
  const { t } = useTranslation();
  const { time, day, today, moment } = useFormats();
  const { timeZone } = useBusiness();
  const instant = new Date(useDataTime() ?? Date.now()).toISOString();
  const itsDay = dayIn(instant, timeZone);
  if (itsDay === today()) return { full: time(instant), short: time(instant) };
  const wasYesterday = addDays(itsDay, 1) === today();
  return {
    full: wasYesterday ? t("offline.yesterday", { time: time(instant) }) : moment(instant),
    short: day(itsDay, "d MMM"),
  };
}

function OfflineStrip(): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useColors().warningSoft;
  const padding = { paddingHorizontal: space.page, paddingVertical: space.xs };
  return (
    <Row role="status" style={{ ...padding, backgroundColor, justifyContent: "center" }}>
      <Icon name="cloud-offline-outline" color="warning" size={16} />
      <Txt type="label" color="warning" style={{ flexShrink: 1 }}>
        {t("offline.banner", { when: useDataAge().full })}
      </Txt>
    </Row>
  );
}

export function OfflineBanner(): ReactNode {
  return useConnection().isOffline && <OfflineStrip />;
}

function UpdatedTag(): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t("offline.updated", { when: useDataAge().short })} />;
}

export function LiveTag(): ReactElement {
  const { t } = useTranslation();
  return useLive().isLive ? <Tag label={t("offline.live")} tone="success" /> : <UpdatedTag />;
}
