import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useUser } from "../../services/session";
import { column, lift, radius, size, space, themedStyles } from "../../theme";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { Txt } from "../Txt";
import { addressOf, PLACES, tabsFor } from "./places";

export function TabStrip({ state, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.xs) }]}>
      <View role="tablist" style={styles.tabs}>
        {tabsFor(useUser()).map((place) => {
          const selected = state.routes[state.index]?.name === place;
          const { icon } = PLACES[place];
          return (
            <Touchable
              key={place}
              role="tab"
              aria-selected={selected}
              onPress={() => router.navigate(addressOf(place))}
              style={[styles.tab, selected && styles.pill]}
            >
              <Icon name={selected ? icon : `${icon}-outline`} color={selected ? "onTone" : "softInk"} />
              <Txt type="tab" color={selected ? "onTone" : "softInk"} numberOfLines={1}>
                {t(`common.places.${place}`)}
              </Txt>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    ...lift,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    padding: space.xs,
  },
  tabs: { ...column, flexDirection: "row", paddingHorizontal: space.xs },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: size.field,
    borderRadius: radius.round,
  },
  pill: { backgroundColor: colors.violet },
}));
