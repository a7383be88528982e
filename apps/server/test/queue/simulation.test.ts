import { expect, it } from "vitest";
import { Simulation } from "./simulation";
import { aWorld } from "./world";

const SEEDS = Number(process.env.QUEUE_SEEDS ?? 50);
const FIRST_SEED = Number(process.env.QUEUE_FIRST_SEED ?? 1);
const STEPS = 200;

/** Everything that the database holds against the promise, once the faults have stopped. */
async function breaches({ world: { db }, scene: { task, item }, actions, accepted, ending }) {
  const updates = await db.selectFrom("taskUpdates").selectAll().where("taskId", "=", task.id).execute();
  const moves = await db.selectFrom("stockMoves").selectAll().where("itemId", "=", item.id).execute();
  const rows = [...updates, ...moves];
  const photos = await db
    .selectFrom("photos")
    .innerJoin("taskUpdates", "taskUpdates.id", "updateId")
    .select("note")
    .where("taskId", "=", task.id)
    .execute();
  const photographed = new Set(photos.map(({ note }) => note));
  const found = [];

  async function timesApplied({ id, kind, body, userId }, entry) {
    if (kind !== "attendance") {
      const own = rows.filter((row) => (row.note ?? row.reason) === id);
      if (own.some((row) => row.userId !== userId)) found.push(`${id} went under another name`);
      return own.length;
    }
    if (!entry?.answer) return Number(accepted.has(id));
    const column = body.action === "check_in" ? "checkIn" : "checkOut";
    const days = db.selectFrom("attendance").select("date").where("userId", "=", userId);
    return (await days.where(column, "=", entry.answer[column]).execute()).length;
  }

  for (const action of actions.values()) {
    const { id, stored } = action;
    const entry = ending.get(action.userId).find((other) => other.id === id);
    const applied = await timesApplied(action, entry);
    const refusal = entry?.refusal;
    if (applied > 1) found.push(`${id} was applied ${applied} times`);
    if (applied && stored === false)
      found.push(`${id} was applied, though the user was told it was not saved`);
    if (applied && refusal?.status === 409) found.push(`${id} was applied, and is shown as refused`);
    if (!applied && stored && !refusal && !action.discard) found.push(`${id} was lost`);
    if (refusal?.code === "injected" && refusal.status !== 500)
      found.push(`${id} was flagged for a passing fault`);
    if (applied && action.photo && !refusal && !action.discard && !photographed.has(id))
      found.push(`${id} lost its photo`);
  }

  for (const userId of ending.keys()) {
    // An entry that was flagged is rightly overtaken.
    const counts = (id) =>
      actions.get(id).userId === userId && accepted.has(id) && !actions.get(id).wasFlagged;
    const [made, arrived] = [[...actions.keys()], [...accepted]].map((ids) => ids.filter(counts).join());
    if (made !== arrived) found.push(`${made} arrived as ${arrived}`);
  }
  return found;
}

async function simulate(world, seed, tamper?) {
  const simulation = new Simulation(world, await world.newScene(), seed, tamper);
  await simulation.run(STEPS);
  return simulation;
}

it(
  `applies every action once and in order, or flags it (${SEEDS} seeds)`,
  { timeout: SEEDS * 10_000 },
  async () => {
    const world = await aWorld();
    const steps = {};
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++) {
      const simulation = await simulate(world, seed);
      expect(await breaches(simulation), `seed ${seed}`).toEqual([]);
      for (const [name, count] of Object.entries({ ...simulation.steps, accepted: simulation.accepted.size }))
        steps[name] = (steps[name] ?? 0) + count;
    }
    if (process.env.QUEUE_SEEDS) console.table(steps);
    else expect(Object.keys(steps), "kinds of step that took effect").toHaveLength(21);
  },
);

it("notices when the idempotency key is left out", async () => {
  const simulation = await simulate(await aWorld(), 1, (request) => ({ ...request, key: undefined }));
  expect(await breaches(simulation)).toContainEqual(expect.stringMatching(/was applied \d times/));
});
