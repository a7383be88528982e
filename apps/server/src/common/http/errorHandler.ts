import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { Refusal } from "../errors";

function toRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 413)
    return new Refusal(413, "too_large", "This is too large. A file can have 10 MB, other data 1 MB.");
  if (status < 500) return new Refusal(400, "invalid", `The request could not be read: ${error.message}`);
  return undefined;
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error);
  if (!refusal) request.log.error(error);
  const { status, body } =
    refusal ?? new Refusal(500, "server_error", "The server failed, and nothing was changed. Try again.");
  void reply.code(status).send(body);
}
