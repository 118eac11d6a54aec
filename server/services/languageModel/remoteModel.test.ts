import { json } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createEngine } from './engine';
import { whenSettled } from './model';
import { remoteModel } from './remoteModel';
import { colourQuestion, patient, serveOnLoopback } from './testing/standIns';

const green = (response) =>
  response.end(JSON.stringify({ choices: [{ message: { content: '{"colour":"green"}' } }] }));

async function connect(reply, { path = '', ...options } = {}) {
  const standIn = { listStatus: 200, questions: [], lines: [] };
  const server = await serveOnLoopback(async (request, response) => {
    if (request.url === '/v1/models') {
      return response.writeHead(standIn.listStatus).end('{"data":[{"id":"first"},{"id":"next"}]}');
    }
    standIn.questions.push({ url: request.url, ...request.headers, body: await json(request) });
    reply(response);
  });
  const log = (line) => standIn.lines.push(line);
  const engine = createEngine(remoteModel({ baseUrl: server.url + path, log, ...options }));
  onTestFinished(() => engine.close().then(server.stop));
  await whenSettled(engine);
  const ask = (signal = patient) => engine.consult(signal, (one) => one(colourQuestion()));
  return { standIn, engine, ask };
}

describe("the operator's own model server", () => {
  it.each(['', '/', '/v1', '/v1/'])('is reached with "%s" after its address', async (path) => {
    const { standIn, ask } = await connect(green, { path });
    expect(await ask()).toEqual({ colour: 'green' });
    expect(standIn.questions).toMatchObject([
      { url: '/v1/chat/completions', body: { model: 'first' } },
    ]);
  });

  it('is given the name and the key that were set', async () => {
    const { standIn, ask } = await connect(green, { name: 'next', apiKey: 'secret' });
    await ask();
    expect(standIn.questions).toMatchObject([
      { authorization: 'Bearer secret', body: { model: 'next' } },
    ]);
  });

  it.each([
    ['an error', (response) => response.writeHead(500).end('{"error":"grass"}')],
    ['a web page', (response) => response.end('<html>')],
    ['no choices', (response) => response.end('{"choices":[]}')],
    ['a dropped connection', (response) => response.destroy()],
    ['a redirect', (response) => response.writeHead(307, { Location: '/elsewhere' }).end()],
  ])('may answer with %s', async (_name, reply) => {
    const { standIn, ask } = await connect(reply);
    expect([await ask(), await ask()]).toEqual([undefined, undefined]);
    expect(standIn.questions).toHaveLength(2);
    expect(standIn.lines.length).toBeLessThanOrEqual(2);
    expect(standIn.lines.join()).not.toContain('grass');
  });

  it('is hung up on when the user leaves', async () => {
    const user = new AbortController();
    const hungUp = vi.fn();
    const { ask } = await connect((response) => {
      response.on('close', hungUp);
      user.abort();
    });
    expect(await ask(user.signal)).toBeUndefined();
    await expect.poll(() => hungUp.mock.calls, { timeout: 30_000 }).toHaveLength(1);
  });

  it('is followed through an outage, with one line for each change', async () => {
    const { standIn, engine } = await connect(green, { checkEveryMs: 50 });
    for (const [status, state] of [
      [500, 'unavailable'],
      [503, 'loading'],
      [200, 'ready'],
    ]) {
      standIn.listStatus = status;
      await expect.poll(engine.state, { timeout: 30_000 }).toBe(state);
    }
    expect(standIn.lines).toHaveLength(4);
  });
});
