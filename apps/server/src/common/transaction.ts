import type { Announcer, Runtime } from "./context";
import type { Db } from "./database/types";
import { emptyNotice } from "./live/notice";

/** Runs `work` in a transaction under the business's lock, and sends its live hints after the commit. */
export async function changeBusiness<Result>(
  { database, hub }: Runtime,
  businessId: string,
  work: (transaction: Db, announcer: Announcer) => Promise<Result>,
): Promise<Result> {
  const { notice, announcer, isEmpty } = emptyNotice(businessId);
  const result = await database.db.transaction().execute(async (transaction) => {
    await database.lockBusiness(transaction, businessId);
    const outcome = await work(transaction, announcer);
    if (!isEmpty()) await database.notifyOthers(transaction, JSON.stringify(notice));
    return outcome;
  });
  hub.deliver(notice);
  return result;
}
