/** One seeded day of faults between the app's queue and the server. Nothing happens except as a step. */
import { createHash } from "node:crypto";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@bqs/domain/common";
import { isWaiting } from "../../../mobile/common/services/queue/entries";
import { diskOn } from "./disk";
import { aQueue, checking, manualClock, moving, receiving, reporting, settle } from "./phone";

const NEVER = new Promise(() => {});
const CLOCK_ERRORS = [0, 0, -10 * MINUTE_MS, 3 * HOUR_MS, -2 * DAY_MS, 400 * DAY_MS, -40 * DAY_MS];

export class Simulation {
  /** What the users did, in order, by entry id. */
  actions = new Map();
  /** Entry ids, in the order in which the server first accepted them. */
  accepted = new Set();
  /** The queue that each user sees at the end. */
  ending = new Map();
  steps = {};

  private keys = new Map();
  private draws = 0;
  private tabs = [];
  private inFlight = [];
  /** Requests that the phone has given up on, and that may still arrive. */
  private stragglers = [];
  private clockError = 0;
  private diskIsFull = false;
  private faulty = true;
  private user;
  private token;

  constructor(
    readonly world,
    readonly scene,
    private readonly seed,
    private readonly tamper = (request) => request,
  ) {}

  async run(steps) {
    await this.signIn(this.pick([this.world.owner, this.world.fitter]));
    const choices = Object.entries(this.faults()).flatMap(([name, [weight, step]]) =>
      Array(weight).fill([name, step]),
    );
    for (let done = 0; done < steps; done++) {
      const [name, step] = this.pick(choices);
      this.world.pass(this.below(40 * MINUTE_MS) + 1);
      if (await step()) this.steps[name] = (this.steps[name] ?? 0) + 1;
      await settle();
    }
    this.faulty = this.diskIsFull = false;
    for (const request of this.stragglers) await this.reachServer(request);
    for (const user of [this.world.owner, this.world.fitter]) await this.drain(user);
  }

  /** Each with its weight. A step gives something truthy if there was anything for it to do. */
  private faults() {
    const { world } = this;
    const failing = (status) => ({ status, body: { error: `Failed with ${status}`, code: "injected" } });
    const passing = () => failing(this.pick([408, 429, 500, 502, 503]));
    const onRequest = (answer) => async () => {
      const [request] = this.inFlight.splice(this.below(this.inFlight.length), 1);
      request?.resolve(await answer(request));
      return request;
    };
    return {
      action: [60, () => this.act()],
      delivery: [110, onRequest((request) => this.reachServer(request))],
      lostRequest: [10, onRequest(() => failing(0))],
      lostReply: [14, onRequest((request) => this.reachServer(request).then(() => failing(0)))],
      timeout: [8, onRequest((request) => this.stragglers.push(request) && failing(0))],
      lateArrival: [8, () => this.stragglers.length > 0 && this.reachServer(this.stragglers.shift())],
      failureBefore: [8, onRequest(passing)],
      failureAfter: [6, onRequest((request) => this.reachServer(request).then(passing))],
      backOffEnds: [50, () => this.tabs.map((tab) => tab.clock.fire())],
      tokenEnds: [3, () => world.signOut(this.token)],
      userSwitch: [6, () => this.signIn(this.pick([world.owner, world.fitter]))],
      appRestart: [8, () => this.restartApp()],
      secondTab: [4, () => this.tabs.length < 2 && this.openTab()],
      tabsTalk: [14, () => this.hearOtherTab(this.pick(this.tabs))],
      killOnDisk: [8, () => (this.pick(this.tabs).writesLeft = 1 + this.below(3))],
      fullDisk: [6, () => (this.diskIsFull = this.below(3) === 0)],
      wrongClock: [4, () => (this.clockError = this.pick(CLOCK_ERRORS))],
      retry: [8, () => this.dealWithRefusal("retry")],
      discard: [3, () => this.dealWithRefusal("discard")],
      serverRestart: [1, () => this.restartServer()],
    };
  }

  private below(limit) {
    return limit && createHash("md5").update(`${this.seed} ${this.draws++}`).digest().readUInt32BE() % limit;
  }

  private pick(choices) {
    return choices[this.below(choices.length)];
  }

  private async act() {
    const tab = this.pick(this.tabs);
    await this.hearOtherTab(tab);
    const { task, item } = this.scene;
    const id = `${this.seed}-${this.actions.size}`;
    const qty = 1 + this.below(6);
    const action = this.pick([
      checking(this.pick(["check_in", "check_out"])),
      reporting(task, { progress: this.below(11) * 10, note: id }),
      ...(this.user === this.world.owner
        ? [
            moving(item, this.pick(["in", "out", "out", "adjust"]), qty, { reason: id }),
            receiving(item, qty, { reason: id }),
          ]
        : [reporting(task, { note: id })]),
    ]);
    const photo = action.kind === "taskUpdate" && this.below(12) === 0 ? `${id}.jpg` : undefined;
    // `stored` stays undefined if the app dies before it can tell the user either way.
    const made = { ...action, id, photo, userId: this.user.id, crashesServer: this.below(40) === 0 };
    this.actions.set(id, made);
    tab.nextId = id;
    tab.queue.add(action, photo).then(
      () => (made.stored = true),
      () => (made.stored = false),
    );
    return true;
  }

  private async dealWithRefusal(how) {
    const tab = this.pick(this.tabs);
    const entry = this.pick(tab.state.entries.filter(({ refusal }) => refusal));
    if (!entry) return false;
    Object.assign(this.actions.get(entry.id), { [how]: true, crashesServer: false });
    tab.queue[how](entry.id).catch(() => {});
    return true;
  }

  private async reachServer({ token, request }) {
    const action = this.actions.get(request.key.split(".")[0]);
    if (this.faulty && action.crashesServer)
      return { status: 500, body: { error: "Crashed", code: "injected" } };
    const reply = await this.world.deliver(token, this.tamper(request));
    if (reply.status < 300 && !request.photo) this.accepted.add(action.id);
    return { status: reply.status, body: reply.status === 204 ? "" : reply.body };
  }

  private async restartServer() {
    for (const request of this.inFlight.splice(0)) {
      if (this.below(2)) await this.reachServer(request);
      request.resolve({ status: 0 });
    }
    this.stragglers = [];
    await this.world.restart();
    return true;
  }

  /** Requests of the earlier sign-in stay on their way. */
  private async signIn(user) {
    for (const { queue } of this.tabs) queue.stop();
    this.user = user;
    this.token = await this.world.signIn(user);
    this.tabs = [];
    return this.openTab();
  }

  private restartApp() {
    for (const tab of this.tabs.splice(0)) tab.dead = true;
    return this.openTab();
  }

  private async hearOtherTab(tab) {
    const keys = tab.unheard.splice(0);
    for (const key of keys) void tab.queue.noticeWrite(key);
    await settle();
    return keys.length;
  }

  private openTab() {
    const { token, world } = this;
    const disk = diskOn(this.keys);
    const writing = (method) => async (key, value) => {
      if (tab.dead) return NEVER;
      if (this.diskIsFull && method === "setItem") throw new Error("Disk full");
      const dies = --tab.writesLeft === 0;
      if (!dies || this.below(2)) await disk[method](key, value);
      const written = value && JSON.parse(value).record;
      if (written?.refusal) this.actions.get(written.id).wasFlagged = true;
      for (const other of this.tabs) if (other !== tab) other.unheard.push(key);
      if (!dies) return;
      this.restartApp();
      return NEVER;
    };
    const clock = manualClock(() => world.now() + this.clockError);
    const tab = aQueue({
      userId: this.user.id,
      disk: { ...disk, setItem: writing("setItem"), removeItem: writing("removeItem") },
      clock,
      newId: () => tab.nextId,
      send: (request) =>
        tab.dead ? NEVER : new Promise((resolve) => this.inFlight.push({ token, request, resolve })),
    });
    this.tabs.push(Object.assign(tab, { clock, unheard: [], writesLeft: Infinity }));
    void tab.queue.start();
    return true;
  }

  private async drain(user) {
    await this.signIn(user);
    const [tab] = this.tabs;
    await settle();
    while (this.inFlight.length > 0) {
      const request = this.inFlight.shift();
      request.resolve(await this.reachServer(request));
      await settle();
    }
    this.ending.set(user.id, tab.state.entries);
    if (tab.state.entries.some(isWaiting)) throw new Error(`Seed ${this.seed}: the queue did not drain`);
  }
}
