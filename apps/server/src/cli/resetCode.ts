import { findUserByEmail, issueResetCode } from "../modules/accounts";
import { Failure } from "./failure";
import { chooseStorage, mustExist, openMigrated, type StorageFlags } from "./storage";

/** The way back in for an owner who forgot the password and has nobody to ask. */
export async function printResetCode(email: string, flags: StorageFlags): Promise<void> {
  const { db, close } = await openMigrated(mustExist(chooseStorage(flags)));
  try {
    const user = await findUserByEmail(db, email.trim().toLowerCase());
    if (!user) throw new Failure(`No account has the e-mail ${email}.`);
    const { code, expiresAt } = await issueResetCode(db, user.id, new Date().toISOString());
    console.log(`Reset code for ${user.email}: ${code}\nIt works once, until ${expiresAt}.`);
  } finally {
    await close();
  }
}
