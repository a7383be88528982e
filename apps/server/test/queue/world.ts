import { DAY_MS } from "@bqs/domain/common";
import { onTestFinished } from "vitest";
import { buildApp } from "../../src/app";
import { startSession } from "../../src/common/sessions";
import { aPicture, form } from "../support/photos";
import { aProject } from "../support/projects";
import { anItem } from "../support/stock";
import { buildTestServer, person } from "../support/testServer";

/** The real server with an owner and a fitter. Seeds share it, because hashing passwords is slow. */
export async function aWorld() {
  const first = await buildTestServer();
  const { db, database, clock, setTime } = first;
  const { owner, hire } = await first.addWorkshop();
  const fitter = await hire("Finn");
  const photo = await aPicture(8, 8).jpeg().toBuffer();
  let app = first.app;
  const closeRestarted = () => app !== first.app && app.close();
  onTestFinished(async () => {
    await closeRestarted();
    await first.app.close();
  });

  const signIn = (user) => startSession(db, user.id, clock().toISOString());
  return {
    db,
    owner,
    fitter,
    signIn,
    now: () => clock().getTime(),
    pass: (ms) => setTime(new Date(clock().getTime() + ms).toISOString()),
    signOut: (token) => person(app, token).send("POST", "/auth/logout", {}),

    /** Whatever the server held in memory is gone; its database stays. */
    async restart() {
      await closeRestarted();
      app = await buildApp({ database: { ...database, close: async () => {} }, clock, rateLimit: 0 });
    },

    deliver: (token, { method, path, key, body, photo: name }) =>
      person(app, token).send(method, path, name ? form({ photo }) : body, { key }),

    /** A new task and item, on a day far from any earlier seed's, so that a seed runs the same alone. */
    async newScene() {
      setTime(new Date((Math.floor(clock().getTime() / DAY_MS) + 100.25) * DAY_MS).toISOString());
      const office = person(app, await signIn(owner), owner);
      const { tasks } = await aProject(office, { tasks: [{ assigneeId: fitter.id }] });
      return { task: tasks[0], item: await anItem(office, { qty: 5 }) };
    },
  };
}
