import { useEffect, useRef, type ReactElement, type RefObject } from "react";
import { Modal } from "react-native";
import type { LayerProps } from "./Layer";

const openLayers = new Set<RefObject<() => void>>();
let isReturning = false;

// The browser's Back button closes the top layer, as Android's does. It cannot be refused, so it is
// undone, and the router hears of neither step.
addEventListener(
  "popstate",
  (event) => {
    if (!event.isTrusted || (openLayers.size === 0 && !isReturning)) return;
    event.stopImmediatePropagation();
    isReturning = !isReturning;
    if (isReturning) history.forward();
    else [...openLayers].at(-1)?.current();
  },
  { capture: true },
);

export function Layer({ label, onClose, children }: LayerProps): ReactElement {
  const close = useRef(onClose);
  useEffect(() => void (close.current = onClose));
  useEffect(() => {
    openLayers.add(close);
    return () => void openLayers.delete(close);
  }, []);
  return (
    <Modal transparent animationType="fade" aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
