/** Arbitraries that bend a valid request, guided by its schema in the OpenAPI document. */
import fc from "fast-check";
import { RECORD_NAMES } from "../access/records";

/** JSON that `JSON.stringify` cannot write. */
const RAW = {
  deepList: "[".repeat(50_000) + "]".repeat(50_000),
  deepObject: '{"a":'.repeat(50_000) + "1" + "}".repeat(50_000),
  infinite: "1e999",
  negativeZero: "-0",
  longNumber: "9".repeat(400),
  prototype: '{"__proto__":{"role":"owner"}}',
};
export const toJson = (value): string =>
  (JSON.stringify(value) ?? "").replace(/"RAW (\w+)"/g, (_match, name) => RAW[name]);

const TEXTS = [
  ...[
    "",
    " ",
    "\0",
    "a\0b",
    "\ud800",
    "a\udc00b",
    "\u0301",
    "\ufdfa".repeat(200),
    "😀".repeat(100),
    "\r\n\u202e",
  ],
  ...[
    "'; drop table users; --",
    "%_!\\",
    '"',
    "=1+1",
    "__proto__",
    "constructor",
    "null",
    "NaN",
    "../..",
    "a ".repeat(99),
  ],
];
const NUMBERS = [0, 1, -1, 0.5, 0.001, 0.0001, 1e-7, 5e-324, 2 ** 31, 2 ** 53, 1e21, 1e308];
const DAYS = [
  "1970-01-01",
  "2999-12-31",
  "2028-02-29",
  "2027-01-06",
  "2027-03-28",
  "2026-12-31",
  "2999-01-01",
];
const BAD_DAYS = ["0000-00-00", "2027-02-30", "1969-12-31", "9999-12-31", "+275760-09-13", "2027-1-6"];
const TIMES = [
  "T00:00:00Z",
  "T23:59:59.999999999Z",
  "T00:00:00+23:59",
  "T23:59:59-23:59",
  "T07:59:59Z",
  "T24:00:60Z",
];
const cursorOf = (value) => Buffer.from(JSON.stringify(value)).toString("base64url");

const from = (values) => fc.constantFrom(...values);
export const text = from(TEXTS);
export const anyId = from(RECORD_NAMES.map((name) => `$${name}`));
export const junk = fc.oneof(
  text,
  from([...NUMBERS, ...BAD_DAYS, "x".repeat(5001)]),
  from([undefined, null, true, {}, [], [null], [[]], { length: 1e9 }, { toString: 1, valueOf: 1 }]),
  from(Object.keys(RAW).map((name) => `RAW ${name}`)),
);
const cursor = fc.oneof(
  fc.array(from([...TEXTS, ...DAYS, "1", "1e99"]), { minLength: 1, maxLength: 3 }).map(cursorOf),
  from([{}, [1, 2], [null], "x"]).map(cursorOf),
  fc.base64String(),
);

/** Strings whose form the schema does not state. */
const BY_NAME = [
  [/Ids?$/, anyId],
  [/^cursor$/, cursor],
  [/^(month|from|to)$/, from([...DAYS, ...BAD_DAYS].map((day) => day.slice(0, 7)))],
  [/^timeZone$/, from(["Pacific/Kiritimati", "Etc/GMT+12", "Africa/Monrovia", "utc", "+01:00"])],
  [/^(currency|workStart)$/, from(["JPY", "zzz", "00:00", "23:59"])],
];

/** Values that the schema allows, but only just. They are what reaches the services. */
function extreme(schema, name) {
  if (schema.enum) return from(schema.enum);
  if (schema.type === "boolean") return fc.boolean();
  if (schema.format === "date") return from(DAYS);
  if (schema.format === "date-time") return fc.tuple(from(DAYS), from(TIMES)).map((parts) => parts.join(""));
  if (schema.type !== "string") {
    const { minimum = 1, maximum = 200 } = schema;
    return from([minimum, maximum, maximum, maximum - 0.01, minimum + 0.001, 1, 2]);
  }
  const longest = ["é", "\ufdfa"].map((letter) => letter.repeat(schema.maxLength ?? 1));
  return (
    BY_NAME.find(([pattern]) => pattern.test(name))?.[1] ??
    from([...TEXTS, ...longest, ...(schema.maxLength ? [] : Array(20).fill("true")), "false"])
  );
}

function oddObject({ properties, required = [] }, valid) {
  const names = Object.keys(properties);
  if (names.length === 0) return fc.constant(valid);
  return fc.subarray(names, { minLength: 1, maxLength: Math.min(3, names.length) }).chain((chosen) => {
    const changed = [...chosen, ...(valid ? [] : required)];
    const fields = changed.map((name) => [name, odd(properties[name], valid?.[name], name)]);
    return fc.record(Object.fromEntries(fields)).map((changes) => ({ ...valid, ...changes }));
  });
}

function oddList({ items, maxItems = 3 }, valid, name) {
  const length = from([0, 1, 1, 1, 1, 2, 2, maxItems, maxItems + 1]);
  return fc.tuple(odd(items, valid?.[0], name), length).map(([item, count]) => Array(count).fill(item));
}

/** `valid` with a few of its parts made extreme or plainly wrong. */
export function odd(schema, valid, name = "") {
  const bent = schema.properties
    ? oddObject(schema, valid)
    : schema.items
      ? oddList(schema, valid, name)
      : extreme(schema, name);
  return fc.oneof({ weight: schema.properties ? 20 : 4, arbitrary: bent }, junk);
}
