import type { Page } from "@bqs/domain/common";
import type { Business } from "@bqs/domain/settings";
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import { showToast } from "../components/Toasts";
import type { Params } from "./api";
import { askedAt } from "./cache/askedAt";
import { knownPage } from "./cache/knownRows";
import { useConnection } from "./connection";
import { dataQuery, listQuery, queryClient } from "./queryClient";
import { useWithQueued } from "./queue/useWithQueued";

/** A null path fetches nothing. Screens hidden under another do not refresh until they show again. */
export function useServerData<Data>(path: string | null, params?: Params): UseQueryResult<Data> {
  const query = useQuery({
    ...dataQuery<Data>(path ?? "", params),
    enabled: path !== null,
    // The spread below reads every field, which would redraw the screen when a refetch only begins.
    notifyOnChangeProps: ["data", "dataUpdatedAt", "error", "isLoading", "isFetchedAfterMount"],
    subscribed: useIsFocused(),
  });
  return { ...query, data: useWithQueued(query.data, askedAt(query.data)) } as UseQueryResult<Data>;
}

export interface ServerList<Item, First = Page<Item>> {
  items: Item[];
  /** The first page, with whatever the route adds to it, such as counts. */
  first: First | undefined;
  isPending: boolean;
  /** Null while there are rows to show, however old. */
  error: Error | null;
  refetch(): Promise<unknown>;
  hasMore: boolean;
  loadMore(): void;
}

export function useServerList<Item, Extra = unknown>(
  path: string,
  params?: Params,
): ServerList<Item, Page<Item> & Extra> {
  type Reply = Page<Item> & Extra;
  const { isOffline } = useConnection();
  const options = listQuery<Reply>(path, params);
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery({
    ...options,
    // The rows of the last filter may stand in for a moment, but not for as long as the signal is away.
    placeholderData: isOffline ? undefined : keepPreviousData,
    notifyOnChangeProps: ["data", "dataUpdatedAt", "error", "isFetchingNextPage"],
    subscribed: useIsFocused(),
  });
  const filters = JSON.stringify(options.queryKey[3]);
  const known = useMemo(
    () => (isOffline && !data ? knownPage<Reply>(path, JSON.parse(filters) as Params) : undefined),
    [isOffline, data, path, filters],
  );
  const answers = useMemo(() => data?.pages ?? (known && [known]), [data, known]);
  const pages = useWithQueued(answers, askedAt(data ?? known));
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const failure = pages ? null : error;
  return {
    items,
    first: pages?.[0],
    isPending: !pages && !failure,
    error: failure,
    refetch,
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && !isFetchingNextPage && fetchNextPage()),
  };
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

export const businessQuery = dataQuery<Business>("/settings");

/** For signed-in screens only: the shell loads it before it shows any of them. */
export function useBusiness(): Business {
  return useQuery({ ...businessQuery, refetchOnMount: false, refetchInterval: false }).data as Business;
}
