import type { FlashListProps } from "@shopify/flash-list";
import { lazy, Suspense, type ComponentType, type ReactElement } from "react";

// Loaded with the first list, because neither Home nor Sign in needs it.
const FlashList = lazy(async () => ({ default: (await import("@shopify/flash-list")).FlashList }));

export function LongList<Item>(props: FlashListProps<Item>): ReactElement {
  const List = FlashList as ComponentType<FlashListProps<Item>>;
  return (
    <Suspense>
      <List {...props} />
    </Suspense>
  );
}
