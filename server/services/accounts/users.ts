import type { Db, Tables } from '../../database/tables';

export type User = Tables['users'];

/**
 * Every transaction that writes a user's data starts here, and so does deletion, so they take
 * turns: a write is either erased with the account or finds it gone. An update that changes
 * nothing is the row lock that both SQLite and PostgreSQL have.
 */
export function lockUser(transaction: Db, userId: string): Promise<User | undefined> {
  return transaction
    .updateTable('users')
    .set((value) => ({ cursor: value.ref('cursor') }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirst();
}

export async function setCursor(transaction: Db, userId: string, cursor: number): Promise<void> {
  await transaction.updateTable('users').set({ cursor }).where('id', '=', userId).execute();
}

export async function findUserId(db: Db, email: string): Promise<string | undefined> {
  const user = db.selectFrom('users').select('id').where('email', '=', email);
  return (await user.executeTakeFirst())?.id;
}
