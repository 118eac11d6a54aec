import { setTimeout as sleep } from 'node:timers/promises';

export type ModelState = 'ready' | 'loading' | 'unavailable' | 'off';

/** One question as a model receives it. Plain data, since it crosses to another process. */
export interface Prompt {
  instructions: string;
  examples: { input: string; reply: string }[];
  input: string;
  /** The JSON Schema that the reply is held to. */
  schema: Record<string, unknown>;
  maxTokens: number;
}

/** What the embedded model and the operator's own server have in common. */
export interface LanguageModel {
  state(): ModelState;
  /** Called for one prompt at a time. Rejects as soon as the signal fires. */
  complete(prompt: Prompt, signal: AbortSignal): Promise<string>;
  close(): Promise<void>;
}

export type Log = (line: string) => void;

export const NO_MODEL: LanguageModel = {
  state: () => 'off',
  complete: () => Promise.reject(new Error('The language model is off.')),
  close: () => Promise.resolve(),
};

/** For scripts and tests. The server itself never waits for a model. */
export async function whenSettled(model: Pick<LanguageModel, 'state'>): Promise<ModelState> {
  while (model.state() === 'loading') await sleep(50);
  return model.state();
}
