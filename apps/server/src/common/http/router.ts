import { belongsTo, errorBody, field, type Audience } from "@bqs/domain/common";
import type { FastifyInstance, FastifyReply, FastifyRequest, HTTPMethods } from "fastify";
import { z } from "zod";
import { readContext, type Caller, type ReadContext, type Runtime, type WriteContext } from "../context";
import { forbidden } from "../errors";
import { authenticate } from "../sessions";
import { changeBusiness } from "../transaction";
import { answerOnce, attemptOf, storedAnswer, type Answer } from "./idempotency";

declare module "fastify" {
  interface FastifyRequest {
    caller: Caller;
  }
}

interface Contract<Query, Body, Reply> {
  summary: string;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Every answer passes through it, so a field that it does not name never leaves. Without it: 204. */
  reply?: z.ZodType<Reply>;
  status?: 200 | 201;
  /** Also takes `multipart/form-data`, where a file arrives in the body as a Buffer. */
  multipart?: boolean;
}

interface Guarded<Query, Body, Reply> extends Contract<Query, Body, Reply> {
  who: Audience;
}

interface Write<Query, Body, Reply, Prepared> extends Guarded<Query, Body, Reply> {
  /** Slow work such as hashing or parsing a file. It runs before the lock is taken. */
  prepare?(context: ReadContext, input: Input<Query, Body>): Promise<Prepared>;
  /** The body holds a password. */
  secret?: boolean;
  /** For a route that answers 201 to some bodies and 200 to others. */
  creates?(body: Body): boolean;
}

export interface Input<Query, Body> {
  /** The path's `:id`, where it has one. */
  id: string;
  query: Query;
  body: Body;
  /** The client's network address. */
  address: string;
}

export interface Download {
  contentType: string;
  content: Buffer | string;
  headers?: Record<string, string>;
}

type WriteLine = `${"POST" | "PUT" | "PATCH" | "DELETE"} /${string}`;
type Handler<Context, Given, Reply> = (context: Context, input: Given) => Promise<NoInfer<Reply>>;

const pathId = z.object({ id: field.id("Id") });

/** Declares routes, so that each is guarded, validated and documented in the same way. */
export class Router {
  constructor(
    private readonly app: FastifyInstance,
    readonly runtime: Runtime,
  ) {}

  read<Query, Reply = void>(
    line: `GET /${string}`,
    contract: Guarded<Query, unknown, Reply>,
    handle: Handler<ReadContext, Input<Query, unknown>, Reply>,
  ): void {
    this.add(line, contract, async (request, reply) =>
      send(reply, answer(contract, await handle(this.contextOf(request), inputOf(request)))),
    );
  }

  download<Query>(
    line: `GET /${string}`,
    contract: Guarded<Query, unknown, never>,
    handle: Handler<ReadContext, Input<Query, unknown>, Download>,
  ): void {
    this.add(line, { ...contract, status: 200 }, async (request, reply) => {
      const { contentType, content, headers = {} } = await handle(this.contextOf(request), inputOf(request));
      return reply.type(contentType).headers(headers).send(content);
    });
  }

  /** The one write path: transaction, business lock, idempotency key, service, commit, live hints. */
  write<Query, Body, Reply = void, Prepared = undefined>(
    line: WriteLine,
    contract: Write<Query, Body, Reply, Prepared>,
    handle: Handler<WriteContext, Input<Query, Body> & { prepared: Prepared }, Reply>,
  ): void {
    this.add(line, contract, async (request, reply) => {
      const { caller } = request;
      const input = inputOf<Query, Body>(request);
      const attempt = attemptOf(request, contract.secret);
      const repeated = contract.prepare && attempt && (await storedAnswer(this.contextOf(request), attempt));
      if (repeated) return send(reply, repeated);
      const prepared = (await contract.prepare?.(this.contextOf(request), input)) as Prepared;
      const outcome = await changeBusiness(this.runtime, caller.businessId, (db, announcer) => {
        const context = { ...readContext(db, caller, this.runtime.clock()), ...announcer };
        const work = async (): Promise<Answer> =>
          answer(
            contract.creates?.(input.body) ? { ...contract, status: 201 } : contract,
            await handle(context, { ...input, prepared }),
          );
        return attempt ? answerOnce(context, attempt, work) : work();
      });
      return send(reply, outcome);
    });
  }

  /** A route that needs no token. */
  open<Body, Reply = void>(
    line: WriteLine | `GET /${string}`,
    contract: Contract<unknown, Body, Reply>,
    handle: Handler<Runtime, Input<unknown, Body>, Reply>,
  ): void {
    this.add(line, contract, async (request, reply) =>
      send(reply, answer(contract, await handle(this.runtime, inputOf(request)))),
    );
  }

  private contextOf({ caller }: FastifyRequest): ReadContext {
    return readContext(this.runtime.database.db, caller, this.runtime.clock());
  }

  private add(
    line: string,
    contract: Contract<unknown, unknown, unknown> & { who?: Audience },
    handler: (request: FastifyRequest, reply: FastifyReply) => Promise<FastifyReply>,
  ): void {
    const [method, url] = line.split(" ") as [HTTPMethods, string];
    const { who, summary, query, body, reply, multipart } = contract;
    this.app.route({
      method,
      url,
      schema: {
        summary,
        tags: [url.split("/")[1] ?? ""],
        ...(who && { description: `Who may: ${who}.`, security: [{ bearer: [] }] }),
        ...(multipart && { consumes: ["application/json", "multipart/form-data"] }),
        ...(url.includes(":id") && { params: pathId }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { [statusOf(contract)]: reply ?? z.unknown(), "4xx": errorBody },
      },
      // Before the body is read, so that strangers cannot make the server parse anything.
      onRequest: async (request) => {
        if (!who) return;
        const token = request.headers.authorization?.replace(/^Bearer\s+/i, "") ?? "";
        request.caller = await authenticate(this.runtime, token);
        if (!belongsTo(who, request.caller)) throw forbidden();
      },
      handler,
    });
  }
}

function inputOf<Query, Body>({ params, query, body, ip }: FastifyRequest): Input<Query, Body> {
  return { id: (params as { id: string }).id, query: query as Query, body: body as Body, address: ip };
}

function statusOf({ status, reply }: Contract<unknown, unknown, unknown>): number {
  return status ?? (reply ? 200 : 204);
}

function answer(contract: Contract<unknown, unknown, unknown>, value: unknown): Answer {
  return {
    status: statusOf(contract),
    body: contract.reply ? JSON.stringify(contract.reply.parse(value)) : "",
  };
}

function send(reply: FastifyReply, { status, body }: Answer): FastifyReply {
  reply.code(status).header("cache-control", "no-store");
  return body ? reply.type("application/json; charset=utf-8").send(body) : reply.send();
}
