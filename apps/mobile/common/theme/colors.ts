const light = {
  page: "#f8f9ff",
  card: "#ffffff",
  tint: "#eff4ff",
  tintStrong: "#e5eeff",
  ink: "#0b1c30",
  softInk: "#464554",
  hint: "#6b6a7b",
  line: "#c7c4d7",
  scrim: "rgba(11, 28, 48, 0.45)",
  brand: "#4648d4",
  brandSoft: "#e5eeff",
  violet: "#7c4be6",
  violetSoft: "#f3ecff",
  blue: "#006591",
  blueSoft: "#dcf0fb",
  danger: "#ba1a1a",
  dangerSoft: "#ffdad6",
  success: "#146c2e",
  successSoft: "#d9f5df",
  warning: "#8a4b00",
  warningSoft: "#ffe8cc",
  neutral: "#464554",
  neutralSoft: "#ececf4",
  /** Text and icons on a tone's full colour. */
  onTone: "#ffffff",
};

export type Colors = typeof light;
export type ColorName = keyof Colors;
/** Each tone has a full colour and a `Soft` ground that it is readable on. */
export type Tone = "brand" | "violet" | "blue" | "danger" | "success" | "warning" | "neutral";

const dark: Colors = {
  page: "#0d1322",
  card: "#182033",
  tint: "#1e2840",
  tintStrong: "#26324f",
  ink: "#eaf0ff",
  softInk: "#bfc3d6",
  hint: "#9a9fb5",
  line: "#454b63",
  scrim: "rgba(0, 0, 0, 0.6)",
  brand: "#b4b6ff",
  brandSoft: "#292c66",
  violet: "#cdb6ff",
  violetSoft: "#38286b",
  blue: "#89ceff",
  blueSoft: "#0d3a52",
  danger: "#ffb4ab",
  dangerSoft: "#5c1512",
  success: "#8fdca0",
  successSoft: "#123d1f",
  warning: "#ffc685",
  warningSoft: "#4d2c05",
  neutral: "#bfc3d6",
  neutralSoft: "#2b3248",
  onTone: "#0d1322",
};

export const COLORS = { light, dark };
