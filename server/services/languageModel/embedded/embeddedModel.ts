import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { programAt } from '../../../installation';
import { HOUR, MINUTE } from '../../durations';
import type { LanguageModel, Log, ModelState } from '../model';
import type { FromWorker, ToWorker, WorkerOptions } from './messages';

export interface EmbeddedOptions extends WorkerOptions {
  log: Log;
  /** The wait after a failure. It doubles each time, up to an hour. */
  firstRetryMs?: number;
}

/**
 * node-llama-cpp in a child process, so that neither its work nor a crash in native code reaches
 * the event loop and the thread pool that serve sync.
 */
export function embeddedModel({
  log,
  firstRetryMs = MINUTE,
  ...options
}: EmbeddedOptions): LanguageModel {
  const waiting = new Map<number, (text?: string) => void>();
  let state: ModelState = 'loading';
  let worker: ChildProcess;
  let retry: NodeJS.Timeout | undefined;
  let failures = 0;
  let lastId = 0;

  // A worker that has died is dealt with when it exits.
  const send = (message: ToWorker): void => void worker.send(message, () => undefined);

  function stopWorker(): void {
    worker.removeAllListeners('exit').removeAllListeners('message').kill('SIGKILL');
    for (const settle of waiting.values()) settle();
  }

  function fail(reason: string): void {
    stopWorker();
    state = 'unavailable';
    if (failures === 0) {
      log(`unavailable (${reason.split('\n')[0]}). Plans are made without it; retrying quietly.`);
    }
    clearTimeout(retry);
    retry = setTimeout(startWorker, Math.min(HOUR, firstRetryMs * 2 ** failures)).unref();
    failures += 1;
  }

  function receive(message: FromWorker): void {
    switch (message.kind) {
      case 'progress':
        state = 'loading';
        return log(`downloading, ${message.percent}% of ${message.megabytes} MB`);
      case 'ready':
        [state, failures] = ['ready', 0];
        return log('ready');
      case 'failed':
        return fail(message.reason);
      case 'reply':
        return waiting.get(message.id)?.(message.text);
    }
  }

  function startWorker(): void {
    const { path, execArgv } = programAt(__dirname, 'worker');
    // Its output is dropped, so that no library can print a user's text.
    worker = fork(path, {
      execArgv,
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    })
      .on('message', receive)
      .on('error', ({ message }) => fail(message))
      .on('exit', (code, signal) => fail(`its process ended with ${signal ?? code}`));
    send({ kind: 'load', options });
  }

  log(`loading ${options.source}. Plans are made without it until it is ready.`);
  startWorker();

  return {
    state: () => state,
    complete: (prompt, signal) =>
      new Promise((resolve, reject) => {
        if (state !== 'ready') throw new Error('The language model is not ready.');
        const id = ++lastId;
        function cancel(): void {
          send({ kind: 'cancel', id });
          settle();
        }
        function settle(text?: string): void {
          waiting.delete(id);
          signal.removeEventListener('abort', cancel);
          if (text === undefined) reject(new Error('The language model gave no answer.'));
          else resolve(text);
        }
        waiting.set(id, settle);
        signal.addEventListener('abort', cancel);
        send({ kind: 'complete', id, prompt });
      }),
    async close() {
      clearTimeout(retry);
      state = 'off';
      stopWorker();
      if (worker.exitCode === null && worker.signalCode === null) await once(worker, 'exit');
    },
  };
}
