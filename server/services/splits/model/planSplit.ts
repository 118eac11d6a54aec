import type { SplitRequest } from '@shared/splits/request';
import type { Ask, Engine } from '../../languageModel';
import { bounded } from '../../plans/noteText';
import { generateSplit, type SplitResult } from '../generateSplit';
import { liftShortlist } from '../liftShortlist';
import { readRequest, type SplitProposal } from '../readRequest';
import { liftQuestion } from './questions';
import { readWithModel } from './readWithModel';

type Request = SplitRequest & { seed: number };

/** Each line of the question costs the model about a second. */
const MOST_LIFTS = 6;
const CHOICES = 3;

/** The ids of the main lifts that the model chose; none if it gave no answer. */
async function pickLifts(request: Request, reading: SplitProposal, ask: Ask): Promise<string[]> {
  const days = liftShortlist(request, reading.preferences);
  const lines = days
    .flatMap(({ lifts }) => lifts.slice(0, Math.floor(MOST_LIFTS / days.length)))
    .map((choices) => choices.slice(0, CHOICES))
    .filter((choices) => choices.length > 1);
  if (lines.length === 0) return [];
  const { focus } = readRequest(request, reading).reading.preferences;
  const wish = [request.experience, request.goal, ...focus].join(', ').replaceAll('_', ' ');
  const answer = await ask(
    liftQuestion(
      wish,
      lines.map((choices) => choices.map(({ name }) => name)),
    ),
  );
  return (
    answer?.lifts.flatMap(
      (name, line) => lines[line]?.find((one) => one.name === name)?.id ?? [],
    ) ?? []
  );
}

/** The planner's own week, improved by each of the model's proposals that does no harm. */
export async function planSplit(
  request: Request,
  engine: Engine,
  signal: AbortSignal,
): Promise<SplitResult> {
  const alone = generateSplit(request);
  // A model can only add exclusions, so it cannot rescue a refusal.
  if (!alone.ok || engine.state() !== 'ready') return alone;

  return engine.consult(signal, async (ask) => {
    const proposed = await readWithModel(request.injuries, ask);
    const attempt = proposed.explainedPhrases?.length ? generateSplit(request, proposed) : null;
    // A reading that leaves no week is dropped, and its phrases stay not understood.
    const [reading, read] = attempt?.ok ? [proposed, attempt.split] : [{}, alone.split];

    const exerciseIds = await pickLifts(request, reading, ask);
    const picked =
      exerciseIds.length > 0 ? generateSplit(request, { ...reading, exerciseIds }) : null;
    // Every shortfall is a caution, so a new one means a worse week.
    const isBetter =
      picked?.ok &&
      picked.split.cautions.every((caution) => read.cautions.includes(caution)) &&
      picked.split.sheets.some(({ items }) =>
        items.some(({ exerciseId }) => exerciseIds.includes(exerciseId)),
      );
    const split = isBetter ? picked.split : read;
    const interpreted = (reading.explainedPhrases ?? []).map(
      (phrase) =>
        `“${phrase}” was interpreted by the language model. Check that what was left out is right for you.`,
    );
    return {
      ok: true,
      split: { ...split, cautions: bounded([...split.cautions, ...interpreted]) },
    };
  });
}
