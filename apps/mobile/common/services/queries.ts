import type { Page } from "@bqs/domain/common";
import type { Business } from "@bqs/domain/settings";
import {
  keepPreviousData,
  QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import { showToast } from "../components/Toasts";
import { api, ApiError, backOffMs, type Params } from "./api";
import { useSession } from "./session";

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      refetchInterval: 15_000,
      // A workshop's Wi-Fi without internet still reaches its server.
      networkMode: "always",
      retry: (failures, error) => error instanceof ApiError && error.isPassing && failures < 2,
      retryDelay: backOffMs,
    },
    mutations: { networkMode: "always" },
  },
});

// Cleared as a session begins: the screens of one that has just ended still draw while they close.
useSession.subscribe(({ token }, before) => {
  if (token && token !== before.token) queryClient.clear();
});

/** A key starts with the path's first segment, which is the name that live hints use. */
const keyFor = (shape: "one" | "pages", path: string, params?: Params): unknown[] => [
  path.split("/")[1],
  shape,
  path,
  params,
];

/** A null path fetches nothing. Screens hidden under another do not refresh until they show again. */
export function useServerData<Data>(path: string | null, params?: Params): UseQueryResult<Data> {
  return useQuery({
    queryKey: keyFor("one", path ?? "", params),
    queryFn: () => api.get<Data>(path ?? "", params),
    enabled: path !== null,
    subscribed: useIsFocused(),
  });
}

export interface ServerList<Item, First = Page<Item>> {
  items: Item[];
  /** The first page, with whatever the route adds to it, such as counts. */
  first: First | undefined;
  isPending: boolean;
  error: Error | null;
  refetch(): Promise<unknown>;
  hasMore: boolean;
  loadMore(): void;
}

export function useServerList<Item, Extra = unknown>(
  path: string,
  params?: Params,
): ServerList<Item, Page<Item> & Extra> {
  const { data, isPending, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } =
    useInfiniteQuery({
      queryKey: keyFor("pages", path, params),
      queryFn: ({ pageParam: cursor }) => api.get<Page<Item> & Extra>(path, { ...params, cursor }),
      initialPageParam: null as string | null,
      getNextPageParam: (page) => page.nextCursor,
      placeholderData: keepPreviousData,
      subscribed: useIsFocused(),
    });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const loadMore = (): void => void (hasNextPage && !isFetchingNextPage && fetchNextPage());
  return { items, first: data?.pages[0], isPending, error, refetch, hasMore: hasNextPage, loadMore };
}

export const refreshAll = (): Promise<void> => queryClient.invalidateQueries();

interface WriteOptions<Result> {
  /** The toast on success. */
  done?: string;
  onSuccess?(result: Result): void;
}

/** A write from a button. A refusal shows as a toast, and a success refreshes what is on screen. */
export function useWrite<Result, Input = void>(
  send: (input: Input) => Promise<Result>,
  { done, onSuccess }: WriteOptions<Result> = {},
): UseMutationResult<Result, Error, Input> {
  return useMutation({
    mutationFn: send,
    onError: (error) => showToast(error.message, "danger"),
    onSuccess(result) {
      if (done) showToast(done);
      onSuccess?.(result);
      void refreshAll();
    },
  });
}

export const businessQuery = {
  queryKey: keyFor("one", "/settings"),
  queryFn: (): Promise<Business> => api.get<Business>("/settings"),
};

/** For signed-in screens only: the shell loads it before it shows any of them. */
export function useBusiness(): Business {
  return useQuery({ ...businessQuery, refetchOnMount: false, refetchInterval: false }).data as Business;
}
