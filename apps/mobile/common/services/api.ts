import { MINUTE_MS, type ErrorBody } from "@bqs/domain/common";
import { create, isAxiosError, type Method } from "axios";
import { randomUUID } from "expo-crypto";
import { t } from "i18next";
import { showToast } from "../components/Toasts";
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

export const backOffMs = (failures: number): number => Math.min(500 * 2 ** failures, 30_000);

const http = create({ timeout: 15_000 });

async function request<Reply>(
  method: Method,
  url: string,
  more: { data?: unknown; params?: Params; key?: string },
): Promise<Reply> {
  const { server: baseURL, token } = useSession.getState();
  const headers = { Authorization: token ? `Bearer ${token}` : undefined, "Idempotency-Key": more.key };
  try {
    return (
      await http.request<Reply>({ method, url, baseURL, headers, data: more.data, params: more.params })
    ).data;
  } catch (cause) {
    if (!isAxiosError<ErrorBody>(cause)) throw cause;
    const error = new ApiError(cause.response?.status ?? 0, cause.response?.data);
    const endsSession = error.status === 401 || error.code === "deactivated";
    if (endsSession && token && token === useSession.getState().token) {
      showToast(error.message, "danger");
      await endSession();
    }
    throw error;
  }
}

/** Writes that got no answer. Trying one again soon reuses its key, so it cannot count twice. */
const unanswered = new Map<string, { key: string; until: number }>();
const SAME_ATTEMPT_MS = 15 * MINUTE_MS;
const WRITE_RETRIES = 2;

const write =
  (method: Method) =>
  async <Reply = void>(path: string, data: unknown = {}): Promise<Reply> => {
    const identity = JSON.stringify([method, path, data]);
    const earlier = unanswered.get(identity);
    const key = earlier && earlier.until > Date.now() ? earlier.key : randomUUID();
    for (let failures = 0; ; failures++) {
      unanswered.delete(identity);
      try {
        return await request<Reply>(method, path, { data, key });
      } catch (error) {
        if (!(error instanceof ApiError) || !error.isPassing) throw error;
        unanswered.set(identity, { key, until: Date.now() + SAME_ATTEMPT_MS });
        if (failures === WRITE_RETRIES) throw error;
        await new Promise((resume) => setTimeout(resume, backOffMs(failures)));
      }
    }
  };

export const api = {
  get: <Reply>(path: string, params?: Params): Promise<Reply> => request("GET", path, { params }),
  post: write("POST"),
  put: write("PUT"),
  patch: write("PATCH"),
  delete: write("DELETE"),
};

/** Works without a signal too: the phone forgets the token either way. */
export async function signOut(): Promise<void> {
  request("POST", "/auth/logout", { data: {} }).catch(() => {});
  await endSession();
}
