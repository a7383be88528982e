/** The app's real queue, on a clock that the test drives. */
import { setImmediate } from "node:timers/promises";
import { Queue } from "../../../mobile/common/services/queue/engine";

/** Lets the queue run until it waits for a reply or a timer. */
export const settle = () => setImmediate();

/** Its timers fire only when told to. */
export function manualClock(now: () => number) {
  const timers = new Set<{ ms: number; call(): void }>();
  return {
    now,
    timers,
    after(ms, call) {
      const timer = { ms, call };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    fire() {
      for (const timer of [...timers]) if (timers.delete(timer)) timer.call();
    },
  };
}

/** A queue with `state` beside it, which is what the screens would be shown. */
export function aQueue(around) {
  const app = {
    state: { entries: [], unreadable: 0, stalled: false },
    queue: new Queue({
      newId: () => crypto.randomUUID(),
      isHealthy: async () => true,
      dropPhoto: async () => {},
      onChange: (state) => void (app.state = state),
      onDecided() {},
      ...around,
    }),
  };
  return app;
}

export const checking = (action) => ({ kind: "attendance", body: { action }, day: {} });

export const reporting = (task, fields) => ({
  kind: "taskUpdate",
  body: { taskId: task.id, note: "", ...fields },
  taskTitle: task.title,
  projectId: task.projectId,
});

export const moving = (item, type, qty, fields = {}) => ({
  kind: "stockMove",
  body: { itemId: item.id, type, qty, ...fields },
  levels: [{ itemId: item.id }],
});

export const receiving = (item, qty, fields = {}) => ({
  kind: "delivery",
  body: { moves: [{ itemId: item.id, qty }], ...fields },
  levels: [{ itemId: item.id }],
});
