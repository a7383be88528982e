import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { useColors, type ColorName } from "../theme";

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  color = "softInk",
  size = 22,
}: {
  name: IconName;
  color?: ColorName;
  size?: number;
}): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
