import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { radius, space, themedStyles } from "../theme";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

export interface Choice<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface Props<Value> {
  options: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function Chip({
  label,
  selected,
  onPress,
  role = "radio",
}: {
  label: string;
  selected: boolean;
  onPress(): void;
  role?: "radio" | "checkbox";
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, selected && styles.chosenChip]}>
        <Txt type="label" color={selected ? "onTone" : "ink"} numberOfLines={1}>
          {label}
        </Txt>
      </View>
    </Touchable>
  );
}

/** One line that scrolls sideways across the page's margins, or several lines with `wrap`. */
export function Chips<Value>({
  options,
  value,
  onChange,
  wrap,
  label,
}: Props<Value> & { wrap?: boolean; label?: string }): ReactElement {
  const styles = useStyles();
  const chips = options.map((option) => (
    <Chip
      key={option.label}
      label={option.count === undefined ? option.label : `${option.label} ${option.count}`}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  if (wrap)
    return (
      <View role="radiogroup" aria-label={label} style={[styles.chips, { flexWrap: "wrap" }]}>
        {chips}
      </View>
    );
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.toTheEdges}
      contentContainerStyle={[styles.chips, { paddingHorizontal: space.page }]}
    >
      {chips}
    </ScrollView>
  );
}

export function UnderlinedTabs<Value>({ options, value, onChange }: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={{ flexDirection: "row", flexWrap: "wrap" }}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.chosenTab]}
          >
            <Txt type="label" color={selected ? "brand" : "softInk"} center>
              {option.label}
            </Txt>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chips: { flexDirection: "row", columnGap: space.sm },
  toTheEdges: { flexGrow: 0, marginHorizontal: -space.page },
  target: { justifyContent: "center", maxWidth: "100%" },
  chip: {
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  chosenChip: { backgroundColor: colors.brand, borderColor: colors.brand },
  tab: {
    flexGrow: 1,
    paddingHorizontal: space.xs,
    justifyContent: "center",
    borderBottomWidth: 2,
    borderColor: colors.tintStrong,
  },
  chosenTab: { borderColor: colors.brand },
}));
