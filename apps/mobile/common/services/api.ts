import { MINUTE_MS, type ErrorBody } from "@bqs/domain/common";
import {
  AxiosError,
  create,
  isAxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
  type Method,
} from "axios";
import { randomUUID } from "expo-crypto";
import { t } from "i18next";
import { showToast } from "../components/Toasts";
import { markAskedAt } from "./cache/askedAt";
import { checkConnection, isOffline, noteAnswer, onDisconnect } from "./connection";
import { backOffMs } from "./queue/lane";
import { endSession, useSession } from "./session";

export type Params = Record<string, string | number | boolean | null | undefined>;

export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  /** `status` is 0 when the server did not answer. */
  constructor(
    readonly status: number,
    body?: Partial<ErrorBody>,
  ) {
    super(body?.error ?? t("common.unreachable"));
    this.code = body?.code ?? "unreachable";
    this.fields = body?.fields ?? {};
  }

  get isPassing(): boolean {
    return this.status === 0 || this.status === 408 || this.status >= 500;
  }
}

export const pause = (ms: number): Promise<void> => new Promise((resume) => setTimeout(resume, ms));

// No cookie carries a sign-in, and looking for one would hold up every request in a browser.
const http = create({ timeout: 15_000, withXSRFToken: false });

/** An answer that takes longer makes us ask whether the server is there at all. */
const SLOW_MS = 2500;
export const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export interface RequestOptions extends Pick<
  AxiosRequestConfig,
  "timeout" | "signal" | "responseType" | "onUploadProgress"
> {
  data?: unknown;
  params?: Params;
  key?: string;
  /** The session's, unless given. */
  token?: string | null;
}

/** One attempt, made also while the server is thought to be away. */
export async function request<Reply>(
  method: Method,
  url: string,
  { key, token = useSession.getState().token, ...config }: RequestOptions = {},
): Promise<Reply> {
  const headers = {
    Authorization: token ? `Bearer ${token}` : undefined,
    "Idempotency-Key": key,
  };
  const doubt = setTimeout(checkConnection, SLOW_MS);
  try {
    const baseURL = useSession.getState().server;
    const response = await http.request<Reply>({ method, url, baseURL, headers, ...config });
    if (!isOurs(response)) throw new AxiosError();
    noteAnswer();
    return response.data;
  } catch (cause) {
    if (!isAxiosError<ErrorBody>(cause)) throw cause;
    const response = cause.response && isOurs(cause.response) ? cause.response : undefined;
    const error = new ApiError(response?.status ?? 0, response?.data);
    if (error.isPassing) void checkConnection();
    else noteAnswer();
    const endsSession = error.status === 401 || error.code === "deactivated";
    if (endsSession && token && token === useSession.getState().token) {
      showToast(error.message, "danger");
      await endSession();
    }
    throw error;
  } finally {
    clearTimeout(doubt);
  }
}

/** The API never answers with a web page. A Wi-Fi network's sign-in page does, and so does a proxy with no server. */
const isOurs = ({ headers, status }: AxiosResponse): boolean =>
  status === 413 || !String(headers["content-type"]).includes("text/html");

const SECOND_LOOK_MS = 1500;

/** Fails promptly while offline, after one more look in case the signal has just come back. */
async function requireServer(): Promise<void> {
  if (isOffline() && useSession.getState().token) {
    await Promise.race([checkConnection(), pause(SECOND_LOOK_MS)]);
    if (isOffline()) throw new ApiError(0, { error: t("offline.needsServer") });
  }
}

/** One attempt that someone waits for, so it ends as soon as the server proves to be away. */
export async function requestPromptly<Reply>(
  method: Method,
  url: string,
  options: RequestOptions,
): Promise<Reply> {
  const { token } = useSession.getState();
  await requireServer();
  const attempt = new AbortController();
  const stopListening = onDisconnect(() => attempt.abort());
  return request<Reply>(method, url, { token, ...options, signal: attempt.signal }).finally(stopListening);
}

async function read<Reply>(path: string, params?: Params): Promise<Reply> {
  const began = Date.now();
  return markAskedAt(await requestPromptly<Reply>("GET", path, { params }), began);
}

async function upload<Reply>(
  path: string,
  data: FormData,
  { params, onProgress }: { params?: Params; onProgress?(fraction: number): void } = {},
): Promise<Reply> {
  await requireServer();
  return request("POST", path, {
    data,
    params,
    key: randomUUID(),
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
}

/** Writes that got no answer. Trying one again soon reuses its key, so it cannot count twice. */
const unanswered = new Map<string, { key: string; until: number }>();
const SAME_ATTEMPT_MS = 15 * MINUTE_MS;
const WRITE_RETRIES = 2;

const write =
  (method: Method) =>
  async <Reply = void>(path: string, data: unknown = {}): Promise<Reply> => {
    const { token } = useSession.getState();
    const identity = JSON.stringify([method, path, data]);
    const earlier = unanswered.get(identity);
    const key = earlier && earlier.until > Date.now() ? earlier.key : randomUUID();
    for (let failures = 0; ; failures++) {
      unanswered.delete(identity);
      try {
        return await requestPromptly<Reply>(method, path, { data, key, token });
      } catch (error) {
        if (!(error instanceof ApiError) || !error.isPassing) throw error;
        unanswered.set(identity, { key, until: Date.now() + SAME_ATTEMPT_MS });
        if (failures === WRITE_RETRIES || isOffline()) throw error;
        await pause(backOffMs(failures));
      }
    }
  };

export const api = {
  get: read,
  upload,
  post: write("POST"),
  put: write("PUT"),
  patch: write("PATCH"),
  delete: write("DELETE"),
};
