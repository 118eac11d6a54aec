// Compiles server/ and shared/ into dist/, file for file, so that paths between them still hold.
import { chmodSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { join, posix, relative, sep } from 'node:path';

import { build, type Plugin } from 'esbuild';

import manifest from '../package.json';

const FOLDERS = ['server', 'shared'];
const ONLY_FOR_TESTS = /\.test\.ts$|\.d\.ts$|[\\/]testing[\\/]/;
const INSTALLED = Object.keys({ ...manifest.dependencies, ...manifest.optionalDependencies });

const sources = FOLDERS.flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name)),
).filter((path) => path.endsWith('.ts') && !ONLY_FOR_TESTS.test(path));

const keepImports: Plugin = {
  name: 'keep-imports',
  setup(bundler) {
    bundler.onResolve({ filter: /./ }, ({ kind, path, resolveDir }) => {
      if (kind === 'entry-point') return undefined;
      if (!path.startsWith('@shared/')) return { path, external: true };
      const target = relative(resolveDir, path.slice(1)).replaceAll(sep, posix.sep);
      return { path: `./${target}`, external: true };
    });
  },
};

/** Follows the server's imports, and fails on a library that only a checkout would have. */
async function checkLibraries(): Promise<void> {
  const { metafile } = await build({
    entryPoints: sources.filter((path) => path.startsWith('server')),
    outdir: 'dist',
    bundle: true,
    packages: 'external',
    platform: 'node',
    metafile: true,
    write: false,
  });
  const missing = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports.map(({ path }) => path))
    .filter((path) => !isBuiltin(path))
    .filter((path) => !INSTALLED.some((name) => `${path}/`.startsWith(`${name}/`)));
  if (missing.length > 0) {
    throw new Error(`The server imports ${[...new Set(missing)]}. Move it to "dependencies".`);
  }
}

async function buildServer(): Promise<void> {
  await checkLibraries();
  for (const folder of FOLDERS) rmSync(join('dist', folder), { recursive: true, force: true });
  await build({
    entryPoints: sources,
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    target: 'node20',
    plugins: [keepImports],
  });
  const command = manifest.bin['weight-workout-tracker'];
  writeFileSync(command, `#!/usr/bin/env node\n${readFileSync(command, 'utf8')}`);
  chmodSync(command, 0o755);
}

void buildServer();
