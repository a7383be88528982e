import { Appearance, StyleSheet, type ViewStyle } from "react-native";
import { create } from "zustand";
import { COLORS, type Colors } from "./colors";

export type { ColorName, Colors, Tone } from "./colors";
export { TYPE, type TypeName } from "./type";

export const space = {
  hair: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  page: 20,
  xl: 24,
  xxl: 32,
  listEnd: 96,
} as const;
export const radius = { sm: 8, md: 16, lg: 24, round: 999 } as const;
export const size = { target: 44, field: 52, column: 720 } as const;
export const lift: ViewStyle = { boxShadow: "0 2px 10px rgba(11, 28, 48, 0.07)" };
export const column: ViewStyle = { width: "100%", maxWidth: size.column, alignSelf: "center" };

const systemScheme = (): keyof typeof COLORS => (Appearance.getColorScheme() === "dark" ? "dark" : "light");
// Not useColorScheme: in a browser it subscribes again at every render of every text, and can miss a change.
const useScheme = create(systemScheme);
Appearance.addChangeListener(() => useScheme.setState(systemScheme(), true));

export function useColors(): Colors {
  return COLORS[useScheme()];
}

/** Makes a hook that gives the styles for the current colour scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(COLORS.light)),
    dark: StyleSheet.create(build(COLORS.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
