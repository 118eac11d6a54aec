import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { readSettings } from '../../../settings';
import { whenSettled } from '../model';
import { DEFAULT_MODEL } from '../settings';
import { serveOnLoopback } from '../testing/standIns';
import { embeddedModel } from './embeddedModel';
import { huggingFaceName } from './weights';

let folder;
beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'weights-'))));
afterEach(() => {
  vi.unstubAllEnvs();
  rmSync(folder, { recursive: true });
});

function open(source, options = {}) {
  const lines = [];
  const log = (line) => lines.push(line);
  const model = embeddedModel({ source, folder, threads: 1, warmUps: [], log, ...options });
  onTestFinished(model.close);
  return { model, lines };
}

describe('the embedded model', { timeout: 180_000 }, () => {
  it('is unavailable when its file holds no model', async () => {
    writeFileSync(join(folder, 'broken.gguf'), 'Not a model');
    const { model, lines } = open(join(folder, 'broken.gguf'));
    expect(model.state()).toBe('loading');
    expect(await whenSettled(model)).toBe('unavailable');
    expect(lines[1]).toMatch(/^unavailable \(.*GGUF/);
  });

  it('says once that a download failed, and tries again', async () => {
    const requests = [];
    const hub = await serveOnLoopback((request, response) => {
      requests.push(request.url);
      response.writeHead(404).end();
    });
    onTestFinished(hub.stop);
    vi.stubEnv('MODEL_ENDPOINT', hub.url);
    const { model, lines } = open(DEFAULT_MODEL, { firstRetryMs: 1 });
    expect(await whenSettled(model)).toBe('unavailable');
    const perAttempt = requests.length;
    await expect.poll(() => requests.length, { timeout: 150_000 }).toBeGreaterThan(2 * perAttempt);
    expect(requests[0]).toContain('SmolLM2-1.7B-Instruct-GGUF');
    expect(lines).toHaveLength(2);
  });
});

describe('AI_MODEL', () => {
  it.each(['owner/name-GGUF', 'owner/name:Q8_0', 'owner/name/file.gguf'])('may be %s', (name) => {
    expect([huggingFaceName(name), huggingFaceName(`hf:${name}`)]).toEqual([name, name]);
  });

  it.each(['a.gguf', 'models/a.gguf', './models/a.gguf', '/models/a.gguf'])(
    'may be the file %s',
    (path) => expect(huggingFaceName(readSettings({ AI_MODEL: path }).AI_MODEL)).toBeUndefined(),
  );

  it("is named when it is bad, unless it is another server's to judge", () => {
    expect(() => readSettings({ AI_MODEL: 'qwen:1b' })).toThrow('AI_MODEL');
    expect(readSettings({ AI_MODEL: 'qwen:1b', AI_BASE_URL: 'http://localhost:1' })).toBeTruthy();
  });
});
