import type { AlertPage } from "@bqs/domain/alerts";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton, Txt } from "@/common/components";
import { api } from "@/common/services";
import { radius, space, themedStyles } from "@/common/theme";
import { useLowStockNotifications } from "../hooks/useLowStockNotifications";

export function AlertBell(): ReactElement {
  const { t } = useTranslation();
  const { badge } = useStyles();
  // Not useServerData: the bell keeps listening under pushed screens.
  const { data } = useQuery({ queryKey: ["alerts", "bell"], queryFn: () => api.get<AlertPage>("/alerts") });
  const count = data?.unread ?? 0;
  useLowStockNotifications(data?.items);
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count > 0 ? t("common.alertsUnread", { count }) : t("common.alerts")}
        onPress={() => router.push("/alerts")}
      />
      {count > 0 && (
        <View aria-hidden style={badge}>
          <Txt type="caption" color="onTone" center>
            {count > 99 ? "99+" : count}
          </Txt>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    position: "absolute",
    top: 4,
    right: 2,
    minWidth: 16,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
    pointerEvents: "none",
  },
}));
