// Builds the app for the browser, unless the last build came from the same sources.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { runExpo } from './expo';

const SOURCES = ['client', 'shared', 'assets', 'public'];
const SETTINGS = ['app.json', 'babel.config.js', 'metro.config.js', 'package-lock.json'];
const OUTPUT = 'dist/web';
const STAMP = 'dist/web.stamp';

function filesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((name) => join(folder, name))
    .filter((path) => statSync(path).isFile());
}

function fingerprint(): string {
  const files = SOURCES.flatMap(filesIn).filter((path) => !/\.test\.tsx?$/.test(path));
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
  for (const path of [...SETTINGS, ...files.sort()]) hash.update(path).update(readFileSync(path));
  return hash.digest('hex');
}

async function build(): Promise<void> {
  const current = fingerprint();
  const built = existsSync(STAMP) && existsSync(join(OUTPUT, 'index.html'));
  if (built && readFileSync(STAMP, 'utf8') === current) return;
  await runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT]);
  for (const path of filesIn(OUTPUT).filter((name) => /\.(js|ttf|wasm)$/.test(name))) {
    writeFileSync(`${path}.gz`, gzipSync(readFileSync(path)));
  }
  writeFileSync(STAMP, current);
}

void build();
