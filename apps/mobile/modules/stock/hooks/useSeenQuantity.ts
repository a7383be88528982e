import { useState } from "react";
import { ApiError } from "@/common/services";

/**
 * Gives a count the on-hand figure that it began from, so that a movement made meanwhile is noticed.
 * Once the server has asked for a recount, the figure on screen stands.
 */
export function useSeenQuantity(
  onHand: number,
): <Result>(send: (seenQty: number) => Promise<Result>) => Promise<Result> {
  const [atStart, setAtStart] = useState<number | null>(onHand);
  return (send) =>
    send(atStart ?? onHand).catch((error: unknown) => {
      if (error instanceof ApiError && error.code === "recount") setAtStart(null);
      throw error;
    });
}
