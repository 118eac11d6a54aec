import { type ColumnDefinitionBuilder, type Kysely, type Migration, Migrator, sql } from 'kysely';

import { lookupOf } from './lookup';
import type { Db, Tables } from './tables';

type Column = ColumnDefinitionBuilder;
const required = (column: Column): Column => column.notNull();
const primary = (column: Column): Column => column.notNull().primaryKey();
// No cascade: the database then refuses to delete a user whose rows were overlooked.
const owner = (column: Column): Column => column.notNull().references('users.id');

async function createAccountsAndBackup({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema
      .createTable('users')
      .addColumn('id', 'text', primary)
      .addColumn('email', 'text', (column) => column.notNull().unique())
      .addColumn('cursor', 'bigint', required),
    schema
      .createTable('sign_in_codes')
      .addColumn('address_hash', 'text', primary)
      .addColumn('code_hash', 'text', required)
      .addColumn('wrong_tries', 'integer', required)
      .addColumn('expires_at', 'bigint', required),
    schema
      .createTable('tokens')
      .addColumn('hash', 'text', primary)
      .addColumn('user_id', 'text', owner)
      .addColumn('created_at', 'bigint', required),
    schema.createIndex('tokens_by_user').on('tokens').column('user_id'),
    schema
      .createTable('dead_tokens')
      .addColumn('hash', 'text', primary)
      .addColumn('expires_at', 'bigint', required),
    schema
      .createTable('records')
      .addColumn('user_id', 'text', owner)
      .addColumn('id', 'text', required)
      .addColumn('type', 'text', required)
      .addColumn('position', 'bigint', required)
      .addColumn('updated_at', 'bigint', required)
      .addColumn('photo_key', 'text')
      .addColumn('bytes', 'integer', required)
      .addColumn('json', 'text')
      .addPrimaryKeyConstraint('records_key', ['user_id', 'id', 'type']),
    schema.createIndex('records_by_position').on('records').columns(['user_id', 'position']),
    schema
      .createIndex('records_by_photo')
      .on('records')
      .columns(['photo_key', 'user_id'])
      .where(sql.ref('photo_key'), 'is not', null),
    schema
      .createTable('photos')
      .addColumn('key', 'text', primary)
      .addColumn('user_id', 'text', owner)
      .addColumn('created_at', 'bigint', required)
      .addColumn('uploaded_at', 'bigint'),
    schema.createIndex('photos_by_user').on('photos').columns(['user_id', 'key']),
    schema.createTable('photo_removals').addColumn('key', 'text', primary),
    schema.createTable('pending_scrubs').addColumn('id', 'text', primary),
    schema
      .createTable('quota_counters')
      .addColumn('subject_hash', 'text', required)
      .addColumn('quota', 'text', required)
      .addColumn('used', 'integer', required)
      .addColumn('expires_at', 'bigint', required)
      .addPrimaryKeyConstraint('quota_counters_key', ['subject_hash', 'quota']),
  ];
  for (const step of steps) await step.ifNotExists().execute();
}

async function createPlanReports({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('plan_reports')
    .addColumn('id', 'integer', primary)
    .addColumn('month', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('comment', 'text')
    .addColumn('plan', 'text', required)
    .ifNotExists()
    .execute();
}

async function addLimitsAndMail(db: Db): Promise<void> {
  const zero = (column: Column): Column => column.notNull().defaultTo(0);
  const steps = [
    db.schema.alterTable('users').addColumn('record_bytes', 'bigint', zero),
    db.updateTable('users').set({
      record_bytes: sql`(select coalesce(sum(bytes + 200), 0) from records where user_id = users.id)`,
    }),
    db.schema.alterTable('users').addColumn('rewound_at', 'bigint'),
    db.schema.alterTable('photos').addColumn('bytes', 'integer'),
    db.schema.alterTable('tokens').addColumn('expires_at', 'bigint', zero),
    // When a token was last used is not known, so each starts its year now.
    db.updateTable('tokens').set({ expires_at: Date.now() + 365 * 86_400_000 }),
    db.schema
      .createTable('pending_mails')
      .addColumn('id', 'text', primary)
      .addColumn('address', 'text', required)
      .addColumn('due_at', 'bigint', required)
      .addColumn('expires_at', 'bigint', required),
  ];
  for (const step of steps) await step.execute();
}

/** SQLite can't change a primary key, so the rows move to a new table. */
async function indexRecordsByLookup(db: Db): Promise<void> {
  await db.schema.alterTable('records').renameTo('old_records').execute();
  await db.schema
    .createTable('records')
    .addColumn('user_id', 'text', owner)
    .addColumn('position', 'bigint', required)
    .addColumn('lookup', 'bigint', required)
    .addColumn('id', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('updated_at', 'bigint', required)
    .addColumn('photo_key', 'text')
    .addColumn('bytes', 'integer', required)
    .addColumn('json', 'text')
    .addPrimaryKeyConstraint('records_in_order', ['user_id', 'position'])
    .execute();
  for (let last = { user_id: '', position: 0 }; ;) {
    const { rows } = await sql<Omit<Tables['records'], 'lookup'>>`
      select * from old_records where (user_id, position) > (${last.user_id}, ${last.position})
      order by user_id, position limit 500`.execute(db);
    if (rows.length === 0) break;
    const moved = rows.map((row) => ({ ...row, lookup: lookupOf(row.user_id, row.id) }));
    await db.insertInto('records').values(moved).execute();
    last = rows.at(-1) ?? last;
  }
  const steps = [
    db.schema.dropTable('old_records'),
    db.schema.createIndex('records_by_lookup').on('records').column('lookup'),
    db.schema
      .createIndex('records_by_photo')
      .on('records')
      .columns(['photo_key', 'user_id'])
      .where(sql.ref('photo_key'), 'is not', null),
  ];
  for (const step of steps) await step.execute();
}

/** Run in the order of their names. Add to the list; never change one that has shipped. */
const MIGRATIONS: Record<string, Migration> = {
  '001 accounts and backup': { up: createAccountsAndBackup },
  '002 plan reports': { up: createPlanReports },
  '003 limits and mail': { up: addLimitsAndMail },
  '004 records by lookup': { up: indexRecordsByLookup },
};

export async function migrate(db: Db, own: Record<string, Migration> = {}): Promise<void> {
  const provider = { getMigrations: async () => ({ ...MIGRATIONS, ...own }) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
