// Installs the package in a new folder, from `npm pack` and from this repository's last commit, and
// uses it. `npm run test:package -- git` tries one way. With AI_MODEL set, the model must load too.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';

import { chromium } from '@playwright/test';

import { launchOptions } from '../e2e/support/browser';
import { name as NAME } from '../package.json';

const MODEL = process.env.AI_MODEL || 'off';

function npm(cwd: string, ...args: string[]): string {
  return execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}

const SOURCES: Record<string, (folder: string) => string> = {
  pack: (folder) => join(folder, npm('.', 'pack', '-s', '--pack-destination', folder).trim()),
  git: () => `git+${pathToFileURL('.').href.replace(/\/$/, '')}`,
};

function filesIn(folder: string): { path: string; bytes: number; changedAt: number }[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((path) => {
    const { size, mtimeMs } = statSync(join(folder, path));
    return { path, bytes: size, changedAt: mtimeMs };
  });
}

async function modelState(url: string): Promise<string> {
  for (;;) {
    const { model } = await (await fetch(`${url}/health`)).json();
    if (model !== 'loading') return model;
    await sleep(1000);
  }
}

/** Saving needs SQLite's WebAssembly and its worker, and the plan needs the server. */
async function tryInBrowser(url: string): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage();
    const missing: string[] = [];
    page.on('response', (reply) => reply.status() === 404 && missing.push(reply.url()));
    const tap = (name: string): Promise<void> => page.getByRole('button', { name }).last().click();
    await page.goto(url);
    await tap('I understand');
    await tap('Continue');
    await page.getByRole('tab', { name: 'Meals' }).click();
    await tap('New meal plan');
    await page.getByLabel('Daily calories', { exact: true }).fill('2000');
    await tap('Generate');
    await page.getByRole('button', { name: 'Export PDF' }).waitFor({ timeout: 60_000 });
    await page.goto(`${url}/privacy`, { waitUntil: 'networkidle' });
    assert.deepEqual(missing, []);
  } finally {
    await browser.close();
  }
}

async function tryCommand(project: string, home: string): Promise<void> {
  const server = spawn(join(project, 'node_modules', '.bin', NAME), {
    cwd: project,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      PATH: process.env.PATH,
      HOME: home,
      NODE_ENV: 'development',
      PORT: '0',
      AI_MODEL: MODEL,
    },
  });
  const exited = once(server, 'exit');
  try {
    const url = await new Promise<string>((resolve, reject) => {
      void exited.then(() => reject(new Error('The command stopped.')));
      createInterface(server.stdout).on('line', (line) => {
        const address = /running at (http:[\w/.:]+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    });
    assert.equal(await modelState(url), MODEL === 'off' ? 'off' : 'ready');
    await tryInBrowser(url);
  } finally {
    server.kill();
    await exited;
  }
}

async function check(way: string): Promise<void> {
  const source = SOURCES[way];
  assert(source, `No way to install called "${way}". Try ${Object.keys(SOURCES)}.`);
  const folder = mkdtempSync(join(tmpdir(), 'tracker-package-'));
  const [project, home] = [join(folder, 'project'), join(folder, 'home')];
  try {
    mkdirSync(project);
    await writeFile(join(project, 'package.json'), '{}');
    const started = Date.now();
    npm(project, 'install', source(folder));
    const seconds = Math.round((Date.now() - started) / 1000);
    const installed = filesIn(project);
    assert(!existsSync(join(project, 'node_modules/react-native')), 'A phone library came along.');

    await tryCommand(project, home);
    assert.deepEqual(filesIn(project), installed, 'The command wrote into its own folder.');
    assert(existsSync(join(home, '.local/share', NAME, 'tracker.sqlite')), 'No data in HOME.');

    const megabytes = Math.round(installed.reduce((sum, { bytes }) => sum + bytes, 0) / 1e6);
    console.log(`${way}: installed ${megabytes} MB in ${seconds} s; works with AI_MODEL=${MODEL}`);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

async function main(ways: string[]): Promise<void> {
  for (const way of ways.length > 0 ? ways : Object.keys(SOURCES)) await check(way);
}

void main(process.argv.slice(2));
