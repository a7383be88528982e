import type { TextStyle } from "react-native";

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
  /** Keeps its size, as in the phones' own tab bars, since five must fit side by side. */
  tab: role("InterMedium", 12, 16, 1),
  capitals: role("InterSemiBold", 11, 16, 1.2, { letterSpacing: 0.8, textTransform: "uppercase" }),
};
export type TypeName = keyof typeof TYPE;
