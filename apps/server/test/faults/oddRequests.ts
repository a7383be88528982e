import fc from "fast-check";
import { asForm, fillIn, hasFile } from "../access/requests";
import { anyId, junk, odd, text, toJson } from "./oddValues";

/** Only bytes that HTTP lets through in a header. */
const HEADERS = [
  ...["", " ", "é\xff", "k".repeat(200), "k".repeat(201), "'--"].map((key) => ({ "idempotency-key": key })),
  ...["", "Bearer", "Bearer \xff", "Basic eDp5", `Bearer ${"t".repeat(8000)}`].map((authorization) => ({
    authorization,
  })),
  ...[
    "",
    "text/plain",
    "application/json; charset=utf-16",
    ";;/",
    "multipart/form-data",
    "multipart/form-data; boundary=x",
  ].map((type) => ({ "content-type": type })),
  ...["", ",", "unknown", "::ffff:zz", "fe80::1%eth0", "::", "1.2.3.4:80"].map((address) => ({
    "x-forwarded-for": address,
  })),
  { range: "bytes=9-1", "if-none-match": '"', "accept-encoding": "\xff;q=x", origin: "null" },
  { "content-encoding": "gzip" },
];
const PATH_IDS = [
  "%00",
  "%",
  "%ED%A0%80",
  "%FF",
  "..%2F..",
  "_",
  "x".repeat(100),
  "x".repeat(3000),
  "$employee_0000-00-00",
  "$employee_2999-12-31",
  "$employee_%00",
];

const sometimes = (arbitrary, oneIn) =>
  fc
    .option(arbitrary, { nil: undefined })
    .chain((value) => fc.nat(oneIn * 99).map((n) => (n % oneIn === 1 ? value : undefined)));
const escape = (value) =>
  encodeURIComponent(
    (typeof value === "string" ? value : toJson(value)).slice(0, 6000).toWellFormed(),
  ).replace(/^%24/, "$");

/** Requests for a row of the route table, each wrong or extreme in a few ways. */
export function oddRequests(row, { parameters = [], requestBody }) {
  const [path, search] = row.url.split("?");
  const inQuery = parameters.filter((parameter) => parameter.in === "query");
  const querySchema = { properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])) };
  const bodySchema = Object.values(requestBody?.content ?? {})[0]?.schema;
  const hasLittleElse = !bodySchema && inQuery.length === 0;
  return fc
    .record({
      id: sometimes(fc.oneof(anyId, text.map(escape), fc.constantFrom(...PATH_IDS)), hasLittleElse ? 2 : 8),
      query: odd(querySchema, Object.fromEntries(new URLSearchParams(search))),
      repeated: sometimes(fc.constant(true), 20),
      body:
        row.method === "GET"
          ? fc.constant(undefined)
          : bodySchema
            ? odd(bodySchema, row.body)
            : sometimes(junk, 2),
      headers: sometimes(fc.constantFrom(...HEADERS), hasLittleElse ? 2 : 8),
      cutAt: sometimes(fc.nat(400), row.body?.photo || row.body?.file ? 3 : 20),
    })
    .map(({ id, query, repeated, ...rest }) => {
      const pairs = Object.entries(query ?? {})
        .slice(0, 9)
        .map(([name, value]) => `${escape(name)}=${escape(value)}`);
      const url = `${id === undefined ? path : path.replace(/\$\w+/, () => id)}?${[...pairs, ...(repeated ? pairs : [])].join("&")}`;
      return { ...rest, method: row.method, url };
    });
}

/** Sends one as JSON, or as a form when it holds a file. `cutAt` breaks off the body after so many bytes. */
export async function sendOdd(caller, request, valueOf, key) {
  const { url, body } = await fillIn(request, valueOf);
  const form = hasFile(body) && new Response(asForm(body));
  const bytes = form ? Buffer.from(await form.arrayBuffer()) : Buffer.from(toJson(body));
  const type = form ? form.headers.get("content-type") : "application/json";
  const headers = { "content-type": type, "idempotency-key": key, ...request.headers };
  return caller.send(request.method, url, bytes.subarray(0, request.cutAt), { headers });
}
