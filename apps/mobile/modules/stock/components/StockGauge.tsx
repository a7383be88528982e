import type { StockItem } from "@bqs/domain/stock";
import type { ReactElement } from "react";
import { View, type DimensionValue } from "react-native";
import { radius, space, themedStyles, useColors, type Tone } from "@/common/theme";

export function toneOf({ low, free }: StockItem): Tone {
  if (low) return "danger";
  return free < 0 ? "warning" : "brand";
}

/** On hand as a bar: solid for what is free, pale for what is reserved, and a mark at the reorder level. */
export function StockGauge({ item }: { item: StockItem }): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[toneOf(item)];
  const full = Math.max(item.qty, item.reserved, item.reorderLevel * 2) || 1;
  const share = (qty: number): DimensionValue => `${(Math.max(0, qty) / full) * 100}%`;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { backgroundColor, width: share(item.qty), opacity: 0.35 }]} />
      <View style={[styles.bar, { backgroundColor, width: share(item.free) }]} />
      {item.reorderLevel > 0 && <View style={[styles.mark, { left: share(item.reorderLevel) }]} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 6,
    marginBottom: space.hair,
    borderRadius: radius.round,
    backgroundColor: colors.tintStrong,
  },
  bar: { position: "absolute", height: 6, borderRadius: radius.round },
  mark: { position: "absolute", top: -3, width: 2, height: 12, backgroundColor: colors.ink },
}));
