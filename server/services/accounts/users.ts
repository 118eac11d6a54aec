import { plainSql } from '../../database/plainSql';
import type { Db, Tables } from '../../database/tables';

export type User = Tables['users'];

/**
 * Every transaction that writes a user's data starts here, and so does deletion, so they take
 * turns: a write is either erased with the account or finds it gone. An update that changes
 * nothing is the row lock that both SQLite and PostgreSQL have.
 */
export async function lockUser(transaction: Db, userId: string): Promise<User | undefined> {
  const lock = 'update users set cursor = cursor where id = ? returning *';
  return (await plainSql<User>(transaction, lock, [userId]))[0];
}

export async function findUserId(db: Db, email: string): Promise<string | undefined> {
  const user = db.selectFrom('users').select('id').where('email', '=', email);
  return (await user.executeTakeFirst())?.id;
}
