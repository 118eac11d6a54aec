import { lookupOf } from '../../database/lookup';
import { marks, plainSql } from '../../database/plainSql';
import type { Db, Tables } from '../../database/tables';
import type { User } from '../accounts/users';

type Row = Tables['records'];
export type Content = Pick<Row, 'type' | 'id' | 'updated_at' | 'json' | 'photo_key' | 'bytes'>;
export type Held = Content & Pick<Row, 'position'>;

export async function readHeld(db: Db, userId: string, ids: string[]): Promise<Held[]> {
  if (ids.length === 0) return [];
  const lookups = ids.map((id) => lookupOf(userId, id));
  // A bare `user_id =` would tempt SQLite to read all of the user's records by the primary key.
  return plainSql<Held>(
    db,
    `select type, id, updated_at, json, photo_key, bytes, position from records
     where lookup in (${marks(ids.length)}) and id in (${marks(ids.length)}) and user_id || '' = ?`,
    [...lookups, ...ids, userId],
  );
}

/**
 * Puts `contents` after the user's cursor, and drops the versions that they replace. No constraint
 * keeps a record from being held twice: that rests on `readHeld` and this sharing one `lockUser`.
 */
export async function replaceRecords(
  transaction: Db,
  user: User,
  { contents, replaced, usedBytes }: { contents: Content[]; replaced: Held[]; usedBytes: number },
): Promise<void> {
  if (contents.length === 0) return;
  if (replaced.length > 0) {
    await plainSql(
      transaction,
      `delete from records where user_id = ? and position in (${marks(replaced.length)})`,
      [user.id, ...replaced.map(({ position }) => position)],
    );
  }
  let position = user.cursor;
  const values: unknown[] = [];
  for (const { id, type, updated_at, photo_key, bytes, json } of contents) {
    const lookup = lookupOf(user.id, id);
    values.push(user.id, ++position, lookup, id, type, updated_at, photo_key, bytes, json);
  }
  await plainSql(
    transaction,
    `insert into records (user_id, position, lookup, id, type, updated_at, photo_key, bytes, json)
     values ${marks(contents.length, `(${marks(9)})`)}`,
    values,
  );
  await plainSql(transaction, 'update users set cursor = ?, record_bytes = ? where id = ?', [
    position,
    usedBytes,
    user.id,
  ]);
}
