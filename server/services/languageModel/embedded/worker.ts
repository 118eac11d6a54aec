// The process that holds the embedded model. See embeddedModel.ts.
import { loadLlama, type Complete } from './llama';
import type { FromWorker, ToWorker, WorkerOptions } from './messages';
import { findWeights } from './weights';

const PROGRESS_STEP_PERCENT = 10;

const cancellations = new Map<number, AbortController>();
let complete: Complete | undefined;
let lastInLine = Promise.resolve();

function send(message: FromWorker): void {
  process.send?.(message);
}

async function load({ source, folder, threads, warmUps }: WorkerOptions): Promise<void> {
  let reported = -1;
  const path = await findWeights(source, folder, ({ totalSize, downloadedSize }) => {
    const steps = Math.floor((100 * downloadedSize) / totalSize / PROGRESS_STEP_PERCENT);
    if (!(steps > reported)) return;
    reported = steps;
    const megabytes = Math.round(totalSize / 1e6);
    send({ kind: 'progress', percent: steps * PROGRESS_STEP_PERCENT, megabytes });
  });
  complete = await loadLlama(path, threads);
  for (const prompt of warmUps) await complete({ ...prompt, maxTokens: 1 });
  send({ kind: 'ready' });
}

function answer({ id, prompt }: ToWorker & { kind: 'complete' }): void {
  const cancellation = new AbortController();
  cancellations.set(id, cancellation);
  // A cancelled prompt may still be finishing its batch.
  lastInLine = lastInLine.then(async () => {
    const text = await complete?.(prompt, cancellation.signal).catch(() => undefined);
    cancellations.delete(id);
    send({ kind: 'reply', id, text });
  });
}

process.on('message', (message: ToWorker) => {
  if (message.kind === 'complete') answer(message);
  else if (message.kind === 'cancel') cancellations.get(message.id)?.abort();
  else
    load(message.options).catch((error: Error) => send({ kind: 'failed', reason: error.message }));
});

// An ordinary exit would wait for llama.cpp's threads.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
