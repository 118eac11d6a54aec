import { parseArgs } from 'node:util';

import { readSettings, type Settings } from '../settings';
import { backup } from './backup';
import { printReports } from './reports';
import { finishRestore, restore } from './restore';
import { serve } from './serve';

const USAGE = `Usage: weight-workout-tracker [COMMAND]

  serve                            Serve the app and the API. This is the default.
  backup FOLDER                    Copy the SQLite database and the photos to a new folder.
  restore FOLDER [--log FILE]...   Load such a folder into an empty DATA_DIR or DATABASE_URL.
  finish-restore [--log FILE]...   Make a database from pg_restore or a snapshot fit to serve.
  reports [ID]                     List the plans that users have reported, or print one.

  --log FILE   A log of the server's. The deletions that it records are made again.

Settings come from the environment, such as PORT, DATA_DIR and DATABASE_URL.`;

/** An operator's command sends no mail, so it doesn't need production's mail settings. */
const operatorSettings = (): Settings => readSettings({ ...process.env, NODE_ENV: undefined });

export async function runCommand(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' }, log: { type: 'string', multiple: true } },
  });
  if (values.help) return console.log(USAGE);
  const [command = 'serve', operand, ...extra] = positionals;
  const logs = values.log ?? [];
  if (extra.length === 0) {
    if (command === 'restore' && operand) return restore(operatorSettings(), operand, logs);
    if (command === 'finish-restore' && !operand) return finishRestore(operatorSettings(), logs);
  }
  if (extra.length === 0 && logs.length === 0) {
    if (command === 'serve' && !operand) return serve(readSettings(process.env));
    if (command === 'backup' && operand) return backup(operatorSettings(), operand);
    if (command === 'reports') return printReports(operatorSettings(), operand);
  }
  throw new Error(`Not understood: ${args.join(' ')}\n\n${USAGE}`);
}
