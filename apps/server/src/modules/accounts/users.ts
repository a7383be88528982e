import type { User } from "@bqs/domain/accounts";
import { hash, verify } from "@node-rs/argon2";
import type { Db, Row } from "../../common/database/types";

export function toUser({ id, businessId, name, email, role, canSell, active }: Row<"users">): User {
  return { id, businessId, name, email, role, canSell: canSell === 1, active: active === 1 };
}

export function findUserByEmail(db: Db, email: string): Promise<Row<"users"> | undefined> {
  return db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();
}

/** Argon2id. Keyboards differ in how they encode an accented letter, hence the normalising. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize("NFKC"));

export async function passwordMatches(user: Row<"users"> | undefined, password: string): Promise<boolean> {
  if (user) return verify(user.passwordHash, password.normalize("NFKC"));
  // Takes as long as for a known address.
  await hashPassword(password);
  return false;
}
