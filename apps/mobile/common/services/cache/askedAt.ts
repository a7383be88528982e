/** When the request behind an answer began. The answer holds everything that the server had by then. */
import { replaceEqualDeep, type InfiniteData } from "@tanstack/react-query";

const times = new WeakMap<object, number>();

const isPaged = (data: unknown): data is InfiniteData<object> =>
  data instanceof Object && "pageParams" in data;

const answersIn = (data: unknown): object[] =>
  isPaged(data) ? data.pages : data instanceof Object ? [data] : [];

export function markAskedAt<Data>(data: Data, time: number): Data {
  for (const answer of answersIn(data)) times.set(answer, time);
  return data;
}

/** For a list, that of its oldest page. */
export function askedAt(data: unknown): number {
  return Math.min(Date.now(), ...answersIn(data).map((answer) => times.get(answer) ?? Infinity));
}

/** TanStack's structural sharing, which keeps unchanged objects, with the new answers' times moved onto them. */
export function shareUnchanged(before: unknown, fresh: unknown): unknown {
  const shared = replaceEqualDeep(before, fresh);
  const freshAnswers = answersIn(fresh);
  answersIn(shared).forEach((answer, index) => times.set(answer, askedAt(freshAnswers[index])));
  return shared;
}
