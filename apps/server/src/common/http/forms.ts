import { LIMITS } from "@bqs/domain/common";
import multipart from "@fastify/multipart";
import type { FastifyError, FastifyInstance, FastifyRequest } from "fastify";
import { tooLarge, unreadable } from "../errors";

const FORM_BYTES = LIMITS.fileBytes + LIMITS.jsonBytes;

/** Text that is not JSON stays as it is, for the route's schema to refuse by name. */
function fromJson(value: unknown): unknown {
  try {
    return typeof value === "string" ? JSON.parse(value) : value;
  } catch {
    return value;
  }
}

async function readForm(
  request: FastifyRequest,
  jsonFields: readonly string[],
): Promise<Record<string, unknown>> {
  const fields: [string, unknown][] = [];
  for await (const part of request.parts()) {
    if (part.type === "field" && part.valueTruncated) throw tooLarge();
    const value = part.type === "file" ? await part.toBuffer() : part.value;
    fields.push([part.fieldname, jsonFields.includes(part.fieldname) ? fromJson(value) : value]);
  }
  return Object.fromEntries(fields);
}

/** The parser reads an oversized file to its end before it complains, and a body may have none. */
function refuseOverflow({ raw }: FastifyRequest): Promise<never> {
  let bytes = 0;
  return new Promise((_resolve, reject) => {
    raw.on("data", ({ length }: Buffer) => (bytes += length) > FORM_BYTES && reject(tooLarge()));
  });
}

/** Lets the routes of this scope take `multipart/form-data`. A file arrives in the body as a Buffer. */
export async function acceptForms(scope: FastifyInstance, jsonFields: readonly string[] = []): Promise<void> {
  await scope.register(multipart, {
    limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 20, fieldSize: LIMITS.jsonBytes },
  });
  scope.addHook("preValidation", async (request) => {
    if (!request.isMultipart()) return;
    if (Number(request.headers["content-length"]) > FORM_BYTES) throw tooLarge();
    const form = Promise.race([readForm(request, jsonFields), refuseOverflow(request)]);
    request.body = await form.catch((error: FastifyError) => {
      // The parser's own errors carry no status, and would count as faults of the server.
      throw error.code === "too_large" || error.code === "FST_REQ_FILE_TOO_LARGE"
        ? tooLarge()
        : unreadable(error);
    });
  });
}
