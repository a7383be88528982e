import { router, usePathname } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDebounce } from "use-debounce";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Layout";
import { Touchable } from "../../components/Touchable";
import { Txt } from "../../components/Txt";
import { column, size, space, useColors } from "../../theme";
import { isListed, isWaiting } from "./entries";
import { useEntries, useQueue } from "./store";

/** Most sends are over sooner, and the screen should not jump for them. */
const SLOW_MS = 2_000;

/** Leads to "Waiting to send" while entries are held up or need their user. */
export function OutboxBar(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const listed = useEntries(isListed);
  const waiting = listed.filter(isWaiting).length;
  const flagged = listed.length - waiting;
  const stalled = useQueue((state) => state.stalled);
  const [slow, { cancel }] = useDebounce(waiting > 0, SLOW_MS);
  useEffect(() => cancel, [cancel]);
  const isThere = usePathname() === "/outbox";
  if (isThere || !(flagged > 0 || (waiting > 0 && (stalled || slow)))) return null;

  const tone = flagged > 0 ? "danger" : "blue";
  const counts = [
    flagged > 0 && t("outbox.flaggedCount", { count: flagged }),
    waiting > 0 && t("outbox.waitingCount", { count: waiting }),
  ];
  return (
    <Touchable onPress={() => router.push("/outbox")} style={{ backgroundColor: colors[`${tone}Soft`] }}>
      <Row style={[column, { minHeight: size.target, paddingHorizontal: space.page }]}>
        <Icon name={flagged > 0 ? "alert-circle-outline" : "cloud-upload-outline"} color={tone} size={18} />
        <Txt type="label" color={tone} style={{ flex: 1 }}>
          {counts.filter(Boolean).join(" · ")}
        </Txt>
        <Icon name="chevron-forward" color={tone} size={18} />
      </Row>
    </Touchable>
  );
}
