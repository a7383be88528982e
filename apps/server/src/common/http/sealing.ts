/** Encrypts a stored answer that holds a secret, with the caller's token, which the database never holds. */
import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from "node:crypto";
import type { Answer } from "./idempotency";

const keyFrom = (token: string): Buffer => Buffer.from(hkdfSync("sha256", token, "", "stored answer", 32));

export function seal({ status, body }: Answer, token: string): Answer {
  const nonce = randomBytes(12);
  const cipher = createCipheriv("aes-256-gcm", keyFrom(token), nonce);
  const sealed = Buffer.concat([cipher.update(body), cipher.final()]);
  return { status, body: Buffer.concat([nonce, cipher.getAuthTag(), sealed]).toString("base64") };
}

/** A stored refusal was never sealed. */
export function unseal({ status, body }: Answer, token: string): Answer {
  if (status >= 400) return { status, body };
  const bytes = Buffer.from(body, "base64");
  const decipher = createDecipheriv("aes-256-gcm", keyFrom(token), bytes.subarray(0, 12));
  decipher.setAuthTag(bytes.subarray(12, 28));
  return { status, body: Buffer.concat([decipher.update(bytes.subarray(28)), decipher.final()]).toString() };
}
