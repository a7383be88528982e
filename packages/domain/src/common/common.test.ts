import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { dayIn, field, fold, instantAt, Money, Price, readTypedNumber, timeIn } from ".";

const seeded = { seed: 7, numRuns: 300 };

describe("typed numbers", () => {
  it.each([
    ["12,5", 12.5],
    ["12.5", 12.5],
    ["1,234.50", 1234.5],
    ["1.234,50", 1234.5],
    ["1 234,50", 1234.5],
    ["0,125", 0.125],
    [",5", 0.5],
    ["1,2,3", NaN],
    ["12 mm", NaN],
    ["1e3", NaN],
  ])("reads %s alike in every locale", (text, value) =>
    expect([readTypedNumber(text, "."), readTypedNumber(text, ",")]).toEqual([value, value]),
  );

  it("lets the locale decide 1,234", () => {
    expect([readTypedNumber("1,234", "."), readTypedNumber("1,234", ",")]).toEqual([1234, 1.234]);
  });

  it("reads back any amount as a locale prints it", () => {
    const locales = fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH", "en-IN");
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 1e14 }),
        locales,
        fc.constantFrom(".", ","),
        (cents, locale, mark) => {
          const printed = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
          expect(readTypedNumber(printed, mark)).toBe(cents / 100);
        },
      ),
      seeded,
    );
  });
});

describe("scaled decimals", () => {
  it("lose nothing up to the limits", () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e14 }), fc.constantFrom(Money, Price), (steps, scale) => {
        expect(scale.toSteps(JSON.parse(JSON.stringify(scale.fromSteps(steps))))).toBe(steps);
      }),
      seeded,
    );
  });

  it("refuse one decimal too many, naming the field", () => {
    expect(field.amount("Amount").safeParse(1.005).error.issues[0].message).toBe(
      "Amount can have at most 2 decimals.",
    );
  });
});

describe("time zones", () => {
  it("files an instant under the business's day", () => {
    expect(dayIn("2027-01-02T23:25:00Z", "Europe/Zurich")).toBe("2027-01-03");
    expect(timeIn("2027-01-02T23:25:00Z", "Europe/Zurich")).toBe("00:25");
    expect(timeIn("2027-01-06T03:50:00Z", "Asia/Kolkata")).toBe("09:20");
  });

  it("finds an instant on either side of a daylight-saving change", () => {
    expect(instantAt("2027-03-28", "01:30", "Europe/Zurich")).toBe("2027-03-28T00:30:00.000Z");
    expect(instantAt("2027-03-28", "09:00", "Europe/Zurich")).toBe("2027-03-28T07:00:00.000Z");
  });
});

it("folds case and accents for searching", () => {
  expect(fold("Cửa Đôi", "MÜLLER")).toBe("cua doi muller");
});

describe("an instant", () => {
  const read = (text) => field.instant("Time").safeParse(text).data;

  it.each(["09:20:00+05:30", "09:20:00+0530", "09:20+05:30", "03:50Z", "08:50:00.000000+05", "00:50-03"])(
    "is read from %s",
    (time) => expect(read(`2027-01-05T${time}`)).toBe("2027-01-05T03:50:00.000Z"),
  );

  it.each(["2027-01-05", "2027-01-05T09:20:00", "2027-02-30T09:20Z", "2027-01-05T09:20+25"])(
    "is not %s",
    (text) => expect(read(text)).toBeUndefined(),
  );
});
