/** The worker thread's entry: reads one file and answers once. */
import { parentPort, workerData } from "node:worker_threads";
import { Refusal } from "../../common/errors";
import { readList, type FileReading, type Job } from "./reading";

export type Outcome = { reading: FileReading } | { refusal: Pick<Refusal, "status" | "code" | "message"> };

const answer = (outcome: Outcome): void => parentPort?.postMessage(outcome);

try {
  answer({ reading: await readList(workerData as Job) });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  answer({ refusal: { status: error.status, code: error.code, message: error.message } });
}
