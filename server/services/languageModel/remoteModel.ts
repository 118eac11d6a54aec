import * as z from 'zod';
import type { LanguageModel, Log, ModelState, Prompt } from './model';

const CHECK_EVERY_MS = 15_000;
const CHECK_TIMEOUT_MS = 5000;

const modelListSchema = z.object({ data: z.tuple([z.object({ id: z.string() })], z.unknown()) });
const completionSchema = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })], z.unknown()),
});

export interface RemoteOptions {
  /** With or without the `/v1`. */
  baseUrl: string;
  /** The server's own name for the model. Without one, the first that it lists. */
  name?: string;
  apiKey?: string;
  log: Log;
  checkEveryMs?: number;
}

function requestFor(model: string, prompt: Prompt): object {
  return {
    model,
    messages: [
      { role: 'system', content: prompt.instructions },
      ...prompt.examples.flatMap(({ input, reply }) => [
        { role: 'user', content: input },
        { role: 'assistant', content: reply },
      ]),
      { role: 'user', content: prompt.input },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'answer', strict: true, schema: prompt.schema },
    },
    temperature: 0,
    max_tokens: prompt.maxTokens,
  };
}

/** The operator's own server, through the chat API that llama.cpp, Ollama and vLLM share. */
export function remoteModel(options: RemoteOptions): LanguageModel {
  const { baseUrl, name, apiKey, log, checkEveryMs = CHECK_EVERY_MS } = options;
  const root = baseUrl.replace(/(\/v1)?\/*$/, '/v1');
  let state: ModelState = 'loading';
  let modelName = name ?? '';
  let lastLine = '';
  let refusal = 0;

  function call(path: string, signal: AbortSignal, body?: object): Promise<Response> {
    return fetch(`${root}${path}`, {
      method: body ? 'POST' : 'GET',
      body: body && JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
      },
      // The user's text goes to the address that the operator set, and to no other.
      redirect: 'error',
      signal,
    });
  }

  function enter(next: ModelState, why: string): void {
    const line = `${next} (AI_BASE_URL ${why})`;
    if (line !== lastLine) log(line);
    [state, lastLine] = [next, line];
  }

  async function check(): Promise<void> {
    try {
      const response = await call('/models', AbortSignal.timeout(CHECK_TIMEOUT_MS));
      const text = await response.text();
      if (response.status === 503) return enter('loading', 'is starting');
      if (!response.ok) return enter('unavailable', `answered ${response.status}`);
      modelName = name ?? modelListSchema.parse(JSON.parse(text)).data[0].id;
      enter('ready', `serves ${modelName}`);
    } catch {
      enter('unavailable', 'gave no list of models');
    }
  }

  void check();
  const timer = setInterval(check, checkEveryMs).unref();

  return {
    state: () => state,
    async complete(prompt, signal) {
      const response = await call('/chat/completions', signal, requestFor(modelName, prompt));
      const text = await response.text();
      if (!response.ok && response.status !== refusal) {
        log(`a question was refused (AI_BASE_URL answered ${response.status})`);
      }
      refusal = response.ok ? 0 : response.status;
      return completionSchema.parse(JSON.parse(text)).choices[0].message.content;
    },
    close: async () => clearInterval(timer),
  };
}
