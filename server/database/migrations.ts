import { type ColumnDefinitionBuilder, type Kysely, type Migration, Migrator, sql } from 'kysely';

import type { Db } from './tables';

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
  // Each can be repeated, because on SQLite a migration is not one transaction.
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

/** Run in the order of their names. Add to the list; never change one that has shipped. */
const MIGRATIONS: Record<string, Migration> = {
  '001 accounts and backup': { up: createAccountsAndBackup },
  '002 plan reports': { up: createPlanReports },
};

export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
