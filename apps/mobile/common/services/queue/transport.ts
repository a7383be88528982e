import { t } from "i18next";
import { photoShelf } from "../../platform/photoShelf";
import { ApiError, request, UPLOAD_TIMEOUT_MS } from "../api";
import type { QueueRequest } from "./entries";
import type { Reply } from "./replies";

/** The token is given, so an entry cannot go out in the name of whoever signs in next. */
export async function sendAs(
  token: string,
  { method, path, key, body, photo }: QueueRequest,
): Promise<Reply> {
  let content: { data: unknown; timeout?: number } = { data: body };
  if (photo) {
    const part = await photoShelf.part(photo);
    if (!part) return { status: 410, body: { code: "photo_gone", error: t("outbox.photoGone") } };
    const form = new FormData();
    form.append("photo", part);
    content = { data: form, timeout: UPLOAD_TIMEOUT_MS };
  }
  try {
    return { status: 200, body: await request(method, path, { ...content, key, token }) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { status: error.status, body: { code: error.code, error: error.message, fields: error.fields } };
  }
}

export function isHealthy(): Promise<boolean> {
  return request("GET", "/health", {}).then(
    () => true,
    () => false,
  );
}
