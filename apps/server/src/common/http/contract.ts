import { errorBody, field, type Audience } from "@bqs/domain/common";
import type { FastifySchema } from "fastify";
import { z } from "zod";
import type { ReadContext } from "../context";

export interface Contract<Query, Body, Reply> {
  summary: string;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Every answer passes through it, so a field that it does not name never leaves. Without it: 204. */
  reply?: z.ZodType<Reply>;
  status?: 200 | 201;
  /** Also takes `multipart/form-data`, where a file arrives in the body as a Buffer. */
  multipart?: boolean;
  /** The form's fields that hold a number, a flag, a list or an object, written as JSON. */
  jsonFields?: readonly string[];
}

export interface Guarded<Query, Body, Reply> extends Contract<Query, Body, Reply> {
  who: Audience;
}

export interface Write<Query, Body, Reply, Prepared> extends Guarded<Query, Body, Reply> {
  /** Slow work such as hashing or parsing a file. It runs before the lock is taken. */
  prepare?(context: ReadContext, input: Input<Query, Body>): Promise<Prepared>;
  /** The body holds a password. */
  secret?: boolean;
  /** The answer holds a code, so it is stored encrypted. */
  secretReply?: boolean;
  /** For a route that answers 201 to some bodies and 200 to others. */
  creates?(body: Body): boolean;
}

export interface Input<Query, Body> {
  /** The path's `:id`, where it has one. */
  id: string;
  query: Query;
  body: Body;
  /** The client's network address; for IPv6, its network, since a client can use any address in that. */
  address: string;
}

export interface Download {
  contentType: string;
  content: Buffer | string;
  headers?: Record<string, string>;
}

export type AnyContract = Partial<Write<unknown, unknown, unknown, unknown>> & {
  summary: string;
  /** It answers with a file. */
  download?: boolean;
};

const pathId = z.object({ id: field.id("Id") });
const FILE = { content: { "*/*": { schema: z.string().meta({ format: "binary" }) } } };

const WHO_MAY: Record<Audience, string> = {
  member: "For any active member of the business.",
  seller: "For owners, and employees with the sales permission.",
  owner: "For owners.",
};

export function statusOf({ status, reply, download }: AnyContract): number {
  return status ?? (reply || download ? 200 : 204);
}

/** What Fastify validates a request by, and what the OpenAPI document says of the route. */
export function schemaOf(url: string, contract: AnyContract): FastifySchema {
  const { who, summary, query, body, reply, multipart, creates, download } = contract;
  return {
    summary,
    tags: [url.split("/")[1] ?? ""],
    ...(who && { description: WHO_MAY[who], security: [{ bearer: [] }] }),
    ...(multipart && { consumes: ["application/json", "multipart/form-data"] }),
    ...(url.includes(":id") && { params: pathId }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: {
      [statusOf(contract)]: reply ?? (download ? FILE : z.unknown()),
      ...(creates && { 201: reply }),
      "4xx": errorBody,
      "5xx": errorBody,
    },
  };
}
