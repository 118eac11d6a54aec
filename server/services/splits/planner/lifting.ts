import { isCompound, takesLoad, type Exercise, type MuscleGroup } from '@shared/exercises';
import { SHORT_SESSION_MINUTES } from '@shared/splits/dose';
import { itemSeconds, workoutSeconds } from '@shared/splits/length';
import { allowanceFor, type Allowance } from './allowance';
import { candidatesFor, ranked, wishMerit } from './choose';
import {
  entriesOf,
  entryFor,
  includes,
  timesUsed,
  totalSets,
  type Draft,
  type DraftDay,
  type Entry,
} from './draft';
import type { Slot } from './slots';

const LEAST_SETS = 2;
const GROWTH_SETS = 10;
const GROWN_MUSCLES: readonly MuscleGroup[] = ['chest', 'back', 'quads', 'hamstrings'];
/** These do their share in the big lifts too, so they get fewer sets of their own. */
const ASSISTING_MUSCLES: readonly MuscleGroup[] = ['shoulders', 'glutes', 'biceps', 'triceps'];

const setsFor = (entries: readonly Entry[], muscle: MuscleGroup): number =>
  totalSets(entries.filter(({ exercise }) => exercise.muscleGroup === muscle));

/** Fills a week's strength work: the main slots, then their sets, then whatever else has room. */
export function planLifting(draft: Draft): void {
  const allowance = allowanceFor(draft.brief);
  const { usualSets, mostSets, exercisesADay } = allowance;
  const waiting = new Map(draft.days.map((day) => [day, slotsByPriority(day, draft)]));

  // A slot at a time across the week, so that the first day cannot use up a muscle's sets.
  const fillSlots = (wantsMore: (day: DraftDay) => boolean): void => {
    let isFilling = true;
    while (isFilling) {
      isFilling = false;
      for (const [day, slots] of waiting) {
        const slot = day.entries.length < exercisesADay && wantsMore(day) && slots.shift();
        if (!slot) continue;
        fill(slot, day, draft, allowance);
        isFilling = true;
      }
    }
  };
  const addSets = (wantsSet: (entry: Entry) => boolean): void => {
    for (let sets = LEAST_SETS; sets < mostSets; sets += 1) {
      for (let position = 0; position < exercisesADay; position += 1) {
        for (const day of draft.days) {
          const entry = day.entries[position];
          if (
            entry?.sets === sets &&
            wantsSet(entry) &&
            hasRoom({ ...entry, sets: 1 }, day, draft, allowance)
          )
            entry.sets += 1;
        }
      }
    }
  };
  const usualFor = ({ exercise }: Entry): number =>
    isCompound(exercise) ? usualSets : Math.min(usualSets, 3);
  const isBehind = ({ exercise: { muscleGroup } }: Entry): boolean =>
    draft.brief.preferences.focus.includes(muscleGroup) ||
    (draft.brief.request.goal === 'gain_muscle' &&
      GROWN_MUSCLES.includes(muscleGroup) &&
      setsFor(entriesOf(draft), muscleGroup) < GROWTH_SETS);

  fillSlots((day) => {
    const grown = day.entries.map((entry) => ({ ...entry, sets: Math.min(3, usualFor(entry)) }));
    const hasTime =
      workoutSeconds(grown) < allowance.seconds - 240 && totalSets(grown) < allowance.setsADay;
    return hasTime || day.entries.length < (day.kind === 'full' ? 5 : 3);
  });
  addSets((entry) => entry.sets < 3 && isBehind(entry));
  addSets((entry) => entry.sets < Math.min(3, usualFor(entry)));
  addSets(isBehind);
  addSets((entry) => entry.sets < usualFor(entry));
  fillSlots(() => true);
  addSets((entry) => entry.sets < usualFor(entry) || isCompound(entry.exercise));
}

/** What the user asked for moves up, to just behind the slots that every week needs. */
function slotsByPriority({ slots, kind }: DraftDay, { brief }: Draft): Slot[] {
  const isWished = (slot: Slot): boolean =>
    brief.preferences.focus.some((muscle) => slot.jobs[0]?.startsWith(`${muscle}:`)) ||
    candidatesFor({ jobs: slot.jobs.slice(0, 1) }, brief).some(
      ({ exercise }) => wishMerit(exercise, brief) > 0,
    );
  const rest = slots.slice(kind === 'full' ? 5 : 3);
  const head = slots.slice(0, slots.length - rest.length);
  return [...head, ...rest.filter(isWished), ...rest.filter((slot) => !isWished(slot))];
}

function hasRoom(extra: Entry, day: DraftDay, draft: Draft, allowance: Allowance): boolean {
  const { muscleGroup } = extra.exercise;
  const setUp = includes(day.entries, extra.exercise) ? itemSeconds({ ...extra, sets: 0 }) : 0;
  const assists =
    ASSISTING_MUSCLES.includes(muscleGroup) && !draft.brief.preferences.focus.includes(muscleGroup);
  return (
    workoutSeconds([...day.entries, extra]) - setUp <= allowance.seconds &&
    totalSets(day.entries) + extra.sets <= allowance.setsADay &&
    setsFor(day.entries, muscleGroup) + extra.sets <= allowance.muscleSetsADay &&
    setsFor(entriesOf(draft), muscleGroup) + extra.sets <=
      allowance.muscleSetsAWeek * (assists ? 0.7 : 1)
  );
}

function strainsBack(exercise: Exercise): boolean {
  const { equipment, stresses } = exercise;
  const isBarbellSquat = equipment.includes('barbell') && stresses.includes('squat');
  return takesLoad(exercise) && (isBarbellSquat || stresses.includes('bending'));
}

/** What counts against an exercise, given the day and the week so far. */
function clashOf(exercise: Exercise, day: DraftDay, { days, brief }: Draft): number {
  const today = day.entries.map((entry) => entry.exercise);
  const lookalikes = today.filter(({ pattern }) => pattern === exercise.pattern).length;
  // Push-ups from the knees add nothing after full ones.
  const isStepDown =
    lookalikes > 0 &&
    exercise.equipment.length === 0 &&
    exercise.level === 'beginner' &&
    brief.request.experience !== 'beginner';
  // One lift that loads the lower back leaves less for the next, and least of all for a deadlift.
  const strain = strainsBack(exercise) ? today.filter(strainsBack).length : 0;
  const makesTwin =
    today.length === 2 &&
    days.some(
      ({ kind, entries }) =>
        kind === day.kind && [...today, exercise].every((planned) => includes(entries, planned)),
    );
  return (
    lookalikes +
    5 * Number(isStepDown) +
    strain * (exercise.effort === 'demanding' ? 3 : 1) +
    5 * Number(makesTwin)
  );
}

function fill(slot: Slot, day: DraftDay, draft: Draft, allowance: Allowance): void {
  const { brief, random } = draft;
  const uses = timesUsed(draft);
  // A short week has few choices to make, so each must vary more for a new seed to show.
  const chance = brief.request.minutesPerSession <= SHORT_SESSION_MINUTES ? 3 : 1.8;
  const candidates = candidatesFor(slot, brief).filter(
    ({ exercise }) => !includes(day.entries, exercise),
  );
  const choices = ranked(candidates, (exercise) => {
    const isPreferred =
      isCompound(exercise) && uses(exercise) === 0 && brief.preferredIds.includes(exercise.id);
    return (
      20 * Number(isPreferred) -
      2 * uses(exercise) -
      clashOf(exercise, day, draft) +
      chance * random()
    );
  });
  const entry = choices
    .map((exercise) => entryFor(exercise, LEAST_SETS, brief))
    .find((choice) => hasRoom(choice, day, draft, allowance));
  if (entry) day.entries.push(entry);
}
