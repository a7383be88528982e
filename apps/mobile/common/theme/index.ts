import { StyleSheet, useColorScheme, type TextStyle, type ViewStyle } from "react-native";
import { COLORS, type Colors } from "./colors";

export type { ColorName, Colors, Tone } from "./colors";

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

/** `maxScale` caps how far the phone's text size enlarges the role. */
const role = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  maxScale: number,
  more?: TextStyle,
) => ({
  style: { fontFamily, fontSize, lineHeight, ...more } satisfies TextStyle,
  maxScale,
});

export const TYPE = {
  hero: role("InterBold", 32, 40, 1.15, { letterSpacing: -0.6 }),
  title: role("InterBold", 24, 32, 1.2, { letterSpacing: -0.3 }),
  heading: role("InterSemiBold", 20, 28, 1.25),
  subheading: role("InterSemiBold", 17, 24, 1.3),
  strong: role("InterSemiBold", 16, 24, 1.4),
  body: role("InterRegular", 16, 24, 1.5),
  label: role("InterMedium", 14, 20, 1.4),
  small: role("InterRegular", 14, 20, 1.5),
  caption: role("InterSemiBold", 12, 16, 1.3),
  capitals: role("InterSemiBold", 11, 16, 1.2, { letterSpacing: 0.8, textTransform: "uppercase" }),
};
export type TypeName = keyof typeof TYPE;

const useScheme = (): keyof typeof COLORS => (useColorScheme() === "dark" ? "dark" : "light");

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
