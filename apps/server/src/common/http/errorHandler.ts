import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { Refusal, tooLarge, unreadable } from "../errors";

/** SQLite's codes for a write that the disk refused, and PostgreSQL's. */
const DISK_FULL = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100)$/;
/** Locked by another program, or PostgreSQL is stopping, starting or out of reach. */
const DATABASE_AWAY = /^(SQLITE_BUSY|ECONNRE|ETIMEDOUT|EPIPE|ENOTFOUND|EHOSTUNREACH|08...$|57P0|53300)/;
/** The driver gives these without a code. */
const CONNECTION_LOST = /^Connection terminated|when trying to connect$|is not queryable$/;

function toRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return tooLarge();
  return status < 500 ? unreadable(error) : undefined;
}

function describeFault({ code = "", message }: FastifyError): Refusal {
  if (DISK_FULL.test(code)) {
    return new Refusal(
      507,
      "disk_full",
      "The server's disk is full, so nothing was saved. Tell whoever runs the server.",
    );
  }
  return DATABASE_AWAY.test(code) || CONNECTION_LOST.test(message)
    ? new Refusal(503, "unavailable", "The server cannot reach its database. Try again in a moment.")
    : new Refusal(500, "server_error", "The server failed, and nothing was changed. Try again.");
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error);
  if (!refusal) {
    // Not the whole error: PostgreSQL's quotes the row that it refused.
    const { code, stack } = error;
    request.log.error({ route: `${request.method} ${request.routeOptions.url}`, code, stack }, error.message);
  }
  const { status, body } = refusal ?? describeFault(error);
  void reply.code(status).send(body);
}
