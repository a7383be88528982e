import * as Haptics from "expo-haptics";

export const DEFAULT_SERVER: string = process.env.EXPO_PUBLIC_SERVER_URL ?? "";

export function feelTap(): void {
  void Haptics.selectionAsync();
}

/** A phone app gets no say in being closed. */
export function askBeforeClosing(): () => void {
  return () => {};
}

export function undoBrowserBack(): void {}

/** A touch does not say whether it is part of a double tap. */
export const mayBeSecondTap = (_event: { nativeEvent: object }): boolean => true;
