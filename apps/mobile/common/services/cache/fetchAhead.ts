/** Fetches, one request at a time, what a person will need where there is no signal. */
import { belongsTo, LIMITS, MINUTE_MS, type Page, type Rights } from "@bqs/domain/common";
import type { Task, TaskDetail } from "@bqs/domain/tasks";
import { partialMatchKey, type QueryKey } from "@tanstack/react-query";
import { ApiError, type Params } from "../api";
import { isOffline } from "../connection";
import { dataQuery, listQuery, queryClient } from "../queryClient";

const FIRST_ROUND_MS = 1500;
const ROUND_MS = 4000;
const MOST_PAGES = 4;

/** How old an answer may get after a hint that it may have changed, and how old with no hint. */
interface Patience {
  hinted: number;
  otherwise: number;
}
const TASK_LIST: Patience = { hinted: 0, otherwise: MINUTE_MS };
/** A hint does not say which task changed, so only a task whose row differs is fetched at once. */
const TASK: Patience = { hinted: MINUTE_MS, otherwise: 15 * MINUTE_MS };
const BACKGROUND: Patience = { hinted: 5 * MINUTE_MS, otherwise: 60 * MINUTE_MS };

function isDue(queryKey: QueryKey, { hinted, otherwise }: Patience): boolean {
  const state = queryClient.getQueryState(queryKey);
  if (!state) return true;
  const age = Math.abs(Date.now() - Math.max(state.dataUpdatedAt, state.errorUpdatedAt));
  if (state.error) return age >= MINUTE_MS || (state.error instanceof ApiError && state.error.status === 0);
  return age >= (state.isInvalidated ? hinted : otherwise);
}

async function keepList<Item>(
  path: string,
  params: Params,
  patience: Patience,
  pages?: number,
): Promise<Item[]> {
  const query = listQuery<Page<Item>>(path, params);
  if (isDue(query.queryKey, patience)) await queryClient.prefetchInfiniteQuery({ ...query, pages });
  return queryClient.getQueryData(query.queryKey)?.pages.flatMap((page) => page.items) ?? [];
}

async function keepData(path: string, patience: Patience): Promise<void> {
  const query = dataQuery(path);
  if (isDue(query.queryKey, patience)) await queryClient.prefetchQuery(query);
}

/** A row keeps its identity until it changes, so each version of it causes one request at most. */
const compared = new WeakSet<Task>();

async function keepTask(row: Task): Promise<void> {
  const query = dataQuery<TaskDetail>(`/tasks/${row.id}`);
  const known = queryClient.getQueryData(query.queryKey);
  const hasChanged = known && !partialMatchKey([known], [row]) && !compared.has(row);
  compared.add(row);
  if (hasChanged || isDue(query.queryKey, TASK)) await queryClient.prefetchQuery(query);
}

/** Keeps this up until the returned function is called. */
export function fetchAhead(user: Rights & { id: string }): () => void {
  let isStopped = false;
  const mayGoOn = (): boolean => !isStopped && !isOffline();

  async function round(): Promise<void> {
    const assigneeId = user.id;
    const tasks = await keepList<Task>("/tasks", { assigneeId, open: true }, TASK_LIST, MOST_PAGES);
    const steps: (() => Promise<unknown>)[] = tasks.map((task) => () => keepTask(task));
    steps.push(
      () => keepData("/attendance/today", BACKGROUND),
      () => keepData("/home", BACKGROUND),
      () => keepList("/tasks", { assigneeId, status: "done" }, BACKGROUND),
    );
    if (belongsTo("seller", user)) {
      steps.push(
        () => keepList("/clients", { limit: LIMITS.pageSize }, BACKGROUND, MOST_PAGES),
        () => keepList("/stock-items", { limit: LIMITS.pageSize }, BACKGROUND, MOST_PAGES),
        () => keepList("/quotations", {}, BACKGROUND),
      );
    }
    for (const step of steps) if (mayGoOn()) await step();
  }

  let timer = setTimeout(async function repeat() {
    if (mayGoOn()) await round();
    if (!isStopped) timer = setTimeout(repeat, ROUND_MS);
  }, FIRST_ROUND_MS);

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
