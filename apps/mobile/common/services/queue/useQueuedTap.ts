import { startTransition, useRef, useState } from "react";
import { DOUBLE_TAP_MS } from "../../components/strayTaps";
import { showToast } from "../../components/Toasts";

/** A button that queues something. A failure shows as a toast, and a double tap counts once. */
export function useQueuedTap<Input = void>(
  act: (input: Input) => Promise<unknown>,
): { tap(input: Input): void; resting: boolean } {
  const [resting, setResting] = useState(false);
  const acting = useRef(false);
  async function tap(input: Input): Promise<void> {
    if (acting.current) return;
    acting.current = true;
    // Not urgent, so that the entry is stored and sent first.
    startTransition(() => setResting(true));
    await act(input).catch((error: Error) => showToast(error.message, "danger"));
    setTimeout(() => {
      acting.current = false;
      setResting(false);
    }, DOUBLE_TAP_MS);
  }
  return { tap: (input) => void tap(input), resting };
}
