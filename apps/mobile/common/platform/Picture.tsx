import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

export interface PictureProps {
  uri: string;
  /** Sent as a header, never in the address. */
  token?: string | null;
  label: string;
  fit: "cover" | "contain";
  /** A state setter, or another function that stays the same between renders. */
  onError(failed: true): void;
}

/** Fills its parent. It is cached in memory only, so that no photo stays on the phone after signing out. */
export function Picture({ uri, token, label, fit, onError }: PictureProps): ReactElement {
  return (
    <Image
      source={{ uri, headers: token ? { Authorization: `Bearer ${token}` } : undefined }}
      cachePolicy="memory"
      accessibilityLabel={label}
      contentFit={fit}
      style={StyleSheet.absoluteFill}
      onError={() => onError(true)}
    />
  );
}
