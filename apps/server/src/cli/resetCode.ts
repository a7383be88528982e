import { existsSync } from "node:fs";
import { findUserByEmail, issueResetCode } from "../modules/accounts";
import { Failure } from "./failure";
import { databaseFile, openMigrated } from "./storage";

/** The way back in for an owner who forgot the password and has nobody to ask. */
export async function printResetCode(email: string, { data }: { data: string }): Promise<void> {
  const file = databaseFile(data);
  if (!existsSync(file))
    throw new Failure(`There is no database at ${file}. Give the server's folder with --data.`);
  const { db, close } = await openMigrated(file);
  try {
    const user = await findUserByEmail(db, email.trim().toLowerCase());
    if (!user) throw new Failure(`No account has the e-mail ${email}.`);
    const { code, expiresAt } = await issueResetCode(db, user.id, new Date().toISOString());
    console.log(`Reset code for ${user.email}: ${code}\nIt works once, until ${expiresAt}.`);
  } finally {
    await close();
  }
}
