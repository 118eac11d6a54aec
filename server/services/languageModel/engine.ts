import type { LanguageModel, ModelState } from './model';
import { promptFor, type Question } from './question';

/** Counted from a request's arrival, and well inside the 30 seconds that the app waits. */
const DEADLINE_MS = 15_000;
/** One at work and two waiting. Any more would only run into the deadline. */
const MAX_CONSULTATIONS = 3;

/** Gives nothing, and never throws, when the model is absent, busy, late or off its schema. */
export type Ask = <Answer>(question: Question<Answer>) => Promise<Answer | undefined>;

export interface Engine {
  state(): ModelState;
  /** Always runs `work`, which has the model to itself until the deadline or the signal. */
  consult<Result>(signal: AbortSignal, work: (ask: Ask) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

const noAnswer: Ask = () => Promise.resolve(undefined);

function askOf(model: LanguageModel, signal: AbortSignal): Ask {
  return async (question) => {
    if (signal.aborted) return undefined;
    const prompt = promptFor(question);
    try {
      return question.answer.parse(JSON.parse(await model.complete(prompt, signal)));
    } catch {
      // Not logged: the error may quote the user's text.
      return undefined;
    }
  };
}

export function createEngine(model: LanguageModel, deadlineMs = DEADLINE_MS): Engine {
  const consultations = new Set<AbortSignal>();
  let lastInLine: Promise<unknown> = Promise.resolve();

  const isBusy = (): boolean =>
    [...consultations].filter(({ aborted }) => !aborted).length >= MAX_CONSULTATIONS;

  return {
    state: () => model.state(),
    close: () => model.close(),
    async consult(cancellation, work) {
      if (model.state() !== 'ready' || isBusy()) return work(noAnswer);
      const deadline = new AbortController();
      const timer = setTimeout(() => deadline.abort(), deadlineMs);
      const signal = AbortSignal.any([cancellation, deadline.signal]);
      consultations.add(signal);
      // Those ahead have earlier deadlines, so the wait cannot outlast this one.
      const result = lastInLine.then(() => work(askOf(model, signal)));
      lastInLine = result.then(
        () => undefined,
        () => undefined,
      );
      try {
        return await result;
      } finally {
        clearTimeout(timer);
        consultations.delete(signal);
      }
    },
  };
}
