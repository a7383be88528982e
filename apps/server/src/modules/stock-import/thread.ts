import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { MINUTE_MS } from "@bqs/domain/common";
import pLimit from "p-limit";
import { Refusal } from "../../common/errors";
import type { FileReading, Job } from "./reading";
import { tooMuch } from "./tables";
import type { Outcome } from "./worker";

const WORKER = new URL("./stockImportWorker.js", import.meta.url);
const WORKER_HEAP_MB = 192;
const GIVES_UP = ["ERR_WORKER_OUT_OF_MEMORY", "ABORT_ERR"];

/** Together with the worker's heap limit, this bounds the memory that imports take. */
const oneAtATime = pLimit(1);

async function runWorker(job: Job): Promise<Outcome> {
  const worker = new Worker(WORKER, {
    workerData: job,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB },
  });
  try {
    const [outcome] = await once(worker, "message", { signal: AbortSignal.timeout(MINUTE_MS) });
    return outcome as Outcome;
  } catch (error) {
    throw GIVES_UP.includes((error as NodeJS.ErrnoException).code ?? "") ? tooMuch() : error;
  } finally {
    await worker.terminate();
  }
}

/** Reads the file on another thread, so that nobody waits for it. */
export async function readInWorker(job: Job): Promise<FileReading> {
  const outcome = await oneAtATime(runWorker, job);
  if ("reading" in outcome) return outcome.reading;
  const { status, code, message } = outcome.refusal;
  throw new Refusal(status, code, message, { file: message });
}
