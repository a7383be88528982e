import { useMemo } from "react";
import { useUser } from "../session";
import { isNewerThan, overlay } from "./overlay";
import { useEntries } from "./store";

/** The server's data with the user's entries laid over it. `askedAt` is when its request began. */
export function useWithQueued<Data>(data: Data, askedAt: number): Data {
  const entries = useEntries((entry) => isNewerThan(entry, askedAt, Date.now()));
  const user = useUser();
  return useMemo(() => overlay(data, entries, user), [data, entries, user]);
}
