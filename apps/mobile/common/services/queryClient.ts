import { MINUTE_MS, type Page } from "@bqs/domain/common";
import {
  infiniteQueryOptions,
  QueryClient,
  queryOptions,
  type DataTag,
  type UseQueryOptions,
} from "@tanstack/react-query";
import { api, ApiError, type Params } from "./api";
import { shareUnchanged } from "./cache/askedAt";
import { isOffline } from "./connection";
import { backOffMs } from "./queue/lane";

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      refetchInterval: 15_000,
      // A hidden screen must still have its data when it shows again with no signal.
      gcTime: Infinity,
      // A workshop's Wi-Fi without internet still reaches its server.
      networkMode: "always",
      retry: (failures, error) =>
        error instanceof ApiError && error.isPassing && failures < 2 && !isOffline(),
      retryDelay: backOffMs,
      structuralSharing: shareUnchanged,
    },
    mutations: { networkMode: "always" },
  },
});

/** It starts with the path's first segment, which is the name that live hints use. */
export type ServerKey = readonly [resource: string, shape: "one" | "pages", path: string, params: Params];

function keyFor(shape: ServerKey[1], path: string, params: Params = {}): ServerKey {
  // An empty search and `archived: false` are the server's defaults, so such lists share one answer.
  const given = Object.entries(params)
    .filter(([name, value]) => (value ?? "") !== "" && !(name === "archived" && !value))
    .sort(([a], [b]) => (a < b ? -1 : 1));
  return [path.split("/")[1] ?? "", shape, path, Object.fromEntries(given)];
}

/** Searches are too many to keep, and a suggested plan is good only today. Neither reaches the disk. */
const lifeOf = (path: string, params?: Params): number =>
  params?.q || path.endsWith("/plan") ? 5 * MINUTE_MS : Infinity;

export function dataQuery<Data>(
  path: string,
  params?: Params,
): UseQueryOptions<Data, Error, Data, ServerKey> & { queryKey: DataTag<ServerKey, Data, Error> } {
  return queryOptions({
    queryKey: keyFor("one", path, params),
    queryFn: () => api.get<Data>(path, params),
    gcTime: lifeOf(path, params),
  });
}

// The return type is left to TanStack, which spells it with five parameters.
export function listQuery<Reply extends Page<unknown>>(path: string, params?: Params) {
  return infiniteQueryOptions({
    queryKey: keyFor("pages", path, params),
    queryFn: ({ pageParam: cursor }) => api.get<Reply>(path, { ...params, cursor }),
    initialPageParam: null as string | null,
    getNextPageParam: (page: Reply) => page.nextCursor,
    gcTime: lifeOf(path, params),
  });
}
