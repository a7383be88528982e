import type { User } from "@bqs/domain/accounts";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { fetchAhead } from "../../services/cache/fetchAhead";
import { onReconnect, watchConnection } from "../../services/connection";
import { useDraftUploads } from "../../services/drafts/current";
import { useLiveHints } from "../../services/live";
import { refreshAll } from "../../services/queries";
import { dataQuery } from "../../services/queryClient";
import { useQueueLoop, wakeQueue } from "../../services/queue/current";
import { rememberUser, useSession, useUser } from "../../services/session";

function catchUp(): void {
  wakeQueue();
  void refreshAll();
}

/** Runs all that goes on behind the screens while someone is signed in. True once the queue is read. */
export function useServerLink(): boolean {
  const { id, role, canSell } = useUser();
  const isSignedIn = useSession((session) => session.token !== null);
  // Never kept on disk, where an old answer would bring back old rights.
  const { data: me } = useQuery({ ...dataQuery<User>("/auth/me"), gcTime: 0 });
  useEffect(() => {
    if (me) void rememberUser(me);
  }, [me]);
  useEffect(watchConnection, []);
  useEffect(() => onReconnect(catchUp), []);
  useEffect(
    () => (isSignedIn ? fetchAhead({ id, role, canSell }) : undefined),
    [isSignedIn, id, role, canSell],
  );
  useLiveHints();
  useDraftUploads();
  return useQueueLoop();
}
