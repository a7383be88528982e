import fc from "fast-check";
import { expect, it } from "vitest";
import { CACHE_CAP, DiskCache } from "../../mobile/common/services/cache/diskCache";

function aDisk() {
  const stored = new Map<string, string>();
  return {
    stored,
    getAllKeys: async () => [...stored.keys()],
    multiGet: async (keys) => keys.map((key) => [key, stored.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, text]) => stored.set(key, text)),
    multiRemove: async (keys) => keys.forEach((key) => stored.delete(key)),
  };
}

const answer = (name, size, askedAt = 1) => ({ queryKey: [name], data: { text: "x".repeat(size) }, askedAt });

it("stays under its cap whatever two tabs write, and leaves the queue and the essentials alone", async () => {
  const write = fc.record({ tab: fc.nat(1), name: fc.nat(20), size: fc.nat(400).map((size) => size * 1000) });
  await fc.assert(
    fc.asyncProperty(fc.array(write, { minLength: 10, maxLength: 30 }), async (writes) => {
      const disk = aDisk();
      disk.stored.set("bqs.queue.ann.1", "");
      const tabs = [new DiskCache(disk, "ann"), new DiskCache(disk, "ann")];
      await tabs[0].write([answer("settings", 100)]);
      for (const [time, { tab, name, size }] of writes.entries()) {
        await tabs[tab].write([answer(`list ${name}`, size, time + 2)]);
        expect([...disk.stored.values()].join("").length).toBeLessThanOrEqual(CACHE_CAP);
      }
      expect(disk.stored.has("bqs.queue.ann.1")).toBe(true);
      expect(await new DiskCache(disk, "ann").open()).toContainEqual(answer("settings", 100));
    }),
    { seed: 5, numRuns: 30 },
  );
});

it("keeps the first pages of a list that is too long", async () => {
  const disk = aDisk();
  const pages = Array.from({ length: 5 }, () => ({ items: ["x".repeat(120_000)] }));
  await new DiskCache(disk, "ann").write([
    { queryKey: ["list"], data: { pages, pageParams: [0, 1, 2, 3, 4] }, askedAt: 1 },
  ]);
  expect(await new DiskCache(disk, "ann").open()).toMatchObject([
    { data: { pages: pages.slice(0, 2), pageParams: [0, 1] } },
  ]);
});

it("skips a damaged answer, and removes another user's", async () => {
  const disk = aDisk();
  await new DiskCache(disk, "ann").write([answer("clients", 5), answer("home", 5)]);
  disk.stored.set([...disk.stored.keys()][0], "{cut off");
  expect(await new DiskCache(disk, "ann").open()).toEqual([answer("home", 5)]);
  expect(await new DiskCache(disk, "bob").open()).toEqual([]);
  expect(disk.stored.size).toBe(0);
});
