import { migrate } from "../../src/common/database/migrations";
import { openPostgres } from "../../src/common/database/postgres";
import { startCluster } from "./cluster";
import { createPostgres, MIGRATED } from "./database";

/** Starts one cluster for the run, and returns its teardown. */
export default async function setUpPostgres() {
  const cluster = await startCluster();
  process.env.TEST_POSTGRES_URL = cluster.url;
  const template = openPostgres((await createPostgres({ name: MIGRATED })).url);
  try {
    await migrate(template).finally(template.close);
  } catch (error) {
    await cluster.remove();
    throw error;
  }
  return cluster.remove;
}
