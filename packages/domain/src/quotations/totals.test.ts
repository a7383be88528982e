import fc from "fast-check";
import { expect, it } from "vitest";
import { confirmWarnings, documentTotals, lineTotal } from ".";

const halfUp = (value: bigint, divisor: bigint) => (2n * value + divisor) / (2n * divisor);

// Round figures land on half a cent often; arbitrary ones reach the limits.
const steps = (max: number, round: number) =>
  fc.oneof(
    fc.integer({ min: 0, max }),
    fc.integer({ min: 0, max: 100 }).map((count) => count * round),
  );

it("agrees with whole-number arithmetic", () => {
  const aLine = fc.record({ qty: steps(1e7, 500), price: steps(1e10, 100), off: steps(1e5, 1000) });
  fc.assert(
    fc.property(fc.array(aLine, { maxLength: 20 }), steps(1e5, 1000), (scaled, tax) => {
      const cents = scaled.map(({ qty, price, off }) =>
        halfUp(BigInt(qty) * BigInt(price) * BigInt(1e5 - off), 10n ** 10n),
      );
      const subtotal = cents.reduce((sum, amount) => sum + amount, 0n);
      const taxTotal = halfUp(subtotal * BigInt(tax), 10n ** 5n);
      const lines = scaled.map(({ qty, price, off }) => ({
        qty: qty / 1e3,
        unitPrice: price / 1e4,
        discountPct: off / 1e3,
      }));

      expect(lines.map(lineTotal)).toEqual(cents.map((amount) => Number(amount) / 100));
      expect(documentTotals(lines, tax / 1e3)).toEqual({
        subtotal: Number(subtotal) / 100,
        taxTotal: Number(taxTotal) / 100,
        total: Number(subtotal + taxTotal) / 100,
      });
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it("warns before confirming what changed or ran out, but not on its last day", () => {
  const validUntil = "2027-01-06";
  expect(confirmWarnings({ changedSinceShared: false, validUntil }, validUntil)).toEqual([]);
  expect(confirmWarnings({ changedSinceShared: true, validUntil }, "2027-01-07")).toEqual([
    "changed",
    "expired",
  ]);
});
