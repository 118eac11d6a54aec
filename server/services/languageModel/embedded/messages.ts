import type { Prompt } from '../model';

export interface WorkerOptions {
  /** A Hugging Face name or a file. */
  source: string;
  /** Where downloads are kept. */
  folder: string;
  threads: number;
  /** Asked once before the model counts as ready, so that no user waits for their examples. */
  warmUps: Prompt[];
}

export type ToWorker =
  | { kind: 'load'; options: WorkerOptions }
  | { kind: 'complete'; id: number; prompt: Prompt }
  | { kind: 'cancel'; id: number };

export type FromWorker =
  | { kind: 'progress'; percent: number; megabytes: number }
  | { kind: 'ready' }
  | { kind: 'failed'; reason: string }
  /** No text: the prompt was cancelled or could not be answered. */
  | { kind: 'reply'; id: number; text?: string };
