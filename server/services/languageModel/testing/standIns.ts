import { once } from 'node:events';
import { createServer } from 'node:http';
import * as z from 'zod';

/** A model that replies with whatever `answer(prompt, signal)` gives; objects are sent as JSON. */
export function scriptedModel(answer, state = 'ready') {
  const prompts = [];
  return {
    prompts,
    state: () => state,
    async complete(prompt, signal) {
      prompts.push(prompt);
      const reply = await answer(prompt, signal);
      return typeof reply === 'string' ? reply : JSON.stringify(reply);
    },
    close: async () => {},
  };
}

export const neverAnswers = (_prompt, signal) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

export const patient = new AbortController().signal;

export const colourQuestion = (input = 'grass') => ({
  instructions: 'Name the colour.',
  examples: [{ input: 'blood', answer: { colour: 'red' } }],
  input,
  answer: z.object({ colour: z.enum(['red', 'green', 'blue']) }),
  maxTokens: 20,
});

export async function serveOnLoopback(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
