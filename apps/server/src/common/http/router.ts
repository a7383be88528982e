import { belongsTo, type Audience } from "@bqs/domain/common";
import { normalizeIP } from "@fastify/rate-limit";
import type { FastifyInstance, FastifyReply, FastifyRequest, HTTPMethods, RouteOptions } from "fastify";
import { z } from "zod";
import { readContext, type Caller, type ReadContext, type Runtime, type WriteContext } from "../context";
import { inSnapshot } from "../database/snapshot";
import { forbidden } from "../errors";
import { authenticate, callerOf } from "../sessions";
import { changeBusiness } from "../transaction";
import {
  schemaOf,
  statusOf,
  type AnyContract,
  type Contract,
  type Download,
  type Guarded,
  type Input,
  type Write,
} from "./contract";
import { acceptForms } from "./forms";
import { answerOnce, attemptOf, storedAnswer, type Answer } from "./idempotency";
import { seal, unseal } from "./sealing";

export type { Download, Input };

declare module "fastify" {
  interface FastifyRequest {
    caller: Caller;
  }
}

type WriteLine = `${"POST" | "PUT" | "PATCH" | "DELETE"} /${string}`;
type Handler<Context, Given, Reply> = (context: Context, input: Given) => Promise<NoInfer<Reply>>;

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
      send(reply, answer(contract, await this.look(request, handle))),
    );
  }

  download<Query>(
    line: `GET /${string}`,
    contract: Guarded<Query, unknown, never>,
    handle: Handler<ReadContext, Input<Query, unknown>, Download>,
  ): void {
    this.add(line, { ...contract, download: true }, async (request, reply) => {
      const { contentType, content, headers = {} } = await this.look(request, handle);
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
      const { businessId, tokenHash } = request.caller;
      const input = inputOf<Query, Body>(request);
      const attempt = attemptOf(
        request,
        contract.body && input.body,
        contract.secret || contract.secretReply,
      );
      const repeated = contract.prepare && attempt && (await storedAnswer(this.contextOf(request), attempt));
      if (repeated) return send(reply, repeated);
      const prepared = (await contract.prepare?.(this.contextOf(request), input)) as Prepared;
      const outcome = await changeBusiness(this.runtime, businessId, async (db, announcer) => {
        const now = this.runtime.clock();
        // Checked again under the lock: a body can take minutes to arrive, and rights can end meanwhile.
        const caller = admit(contract.who, await callerOf(db, tokenHash, now));
        const context = { ...readContext(db, caller, now), ...announcer };
        const work = async (): Promise<Answer> =>
          answer(
            contract.creates?.(input.body) ? { ...contract, status: 201 } : contract,
            await handle(context, { ...input, prepared }),
          );
        if (!attempt) return work();
        if (!contract.secretReply) return answerOnce(context, attempt, work);
        const token = tokenOf(request);
        return unseal(await answerOnce(context, attempt, async () => seal(await work(), token)), token);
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

  private look<Query, Reply>(
    request: FastifyRequest,
    handle: (context: ReadContext, input: Input<Query, unknown>) => Promise<Reply>,
  ): Promise<Reply> {
    const { database, clock } = this.runtime;
    return inSnapshot(database.db, (db) =>
      handle(readContext(db, request.caller, clock()), inputOf(request)),
    );
  }

  private contextOf({ caller }: FastifyRequest): ReadContext {
    return readContext(this.runtime.database.db, caller, this.runtime.clock());
  }

  private add(
    line: string,
    contract: AnyContract,
    handler: (request: FastifyRequest, reply: FastifyReply) => Promise<FastifyReply>,
  ): void {
    const [method, url] = line.split(" ") as [HTTPMethods, string];
    const { who, multipart, jsonFields } = contract;
    const route: RouteOptions = {
      method,
      url,
      schema: schemaOf(url, contract),
      // Before the body is read, so that strangers cannot make the server parse anything.
      onRequest: async (request) => {
        if (who) request.caller = admit(who, await authenticate(this.runtime, tokenOf(request)));
      },
      handler,
    };
    if (!multipart) return void this.app.route(route);
    void this.app.register(async (scope) => {
      await acceptForms(scope, jsonFields);
      scope.route(route);
    });
  }
}

function admit(who: Audience, caller: Caller): Caller {
  if (!belongsTo(who, caller)) throw forbidden();
  return caller;
}

function tokenOf({ headers }: FastifyRequest): string {
  return headers.authorization?.replace(/^Bearer\s+/i, "") ?? "";
}

function inputOf<Query, Body>({ params, query, body, ip }: FastifyRequest): Input<Query, Body> {
  const { id } = params as { id: string };
  return { id, query: query as Query, body: body as Body, address: normalizeIP(ip ?? "") };
}

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** The same schema as generated code, made when a route first answers so that starting stays quick. */
function compiled(schema: z.ZodType): z.ZodType {
  const fast = compiledSchemas.get(schema) ?? z.compile(schema);
  compiledSchemas.set(schema, fast);
  return fast;
}

function answer(contract: AnyContract, value: unknown): Answer {
  return {
    status: statusOf(contract),
    body: contract.reply ? JSON.stringify(compiled(contract.reply).parse(value)) : "",
  };
}

function send(reply: FastifyReply, { status, body }: Answer): FastifyReply {
  reply.code(status).header("cache-control", "no-store");
  return body ? reply.type("application/json; charset=utf-8").send(body) : reply.send();
}
