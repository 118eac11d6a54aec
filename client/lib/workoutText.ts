import { exerciseById, takesLoad, type Exercise } from '@shared/exercises';
import type { Saved, SetLog } from '@shared/records/types';
import { workoutMinutes, type Dose } from '@shared/splits/length';
import { loadText } from '@shared/weight/load';
import type { Unit } from '@shared/weight/units';

import type { WholeSheet } from './database/sheets';
import type { Workout } from './database/workouts';
import { t } from './i18n';

export interface PlannedItem extends Dose {
  loadKg: number;
}

/** A sheet from a newer version of the app may name an exercise that this one lacks. */
export function exerciseName(id: string): string {
  return exerciseById(id)?.name ?? t('exercise.unknown');
}

/** "4 × 8", "3 × 30 s" or "12 min". */
export function doseText({ exerciseId, sets, reps }: Dose): string {
  const measure = exerciseById(exerciseId)?.measure ?? 'reps';
  const amount = t(`dose.${measure}`, { amount: reps });
  return sets === 1 && measure !== 'reps' ? amount : `${sets} × ${amount}`;
}

export function needsLoad({ exerciseId, loadKg }: PlannedItem): boolean {
  const exercise = exerciseById(exerciseId);
  return loadKg === 0 && exercise !== undefined && takesLoad(exercise);
}

export function doseDetails(item: PlannedItem, unit: Unit): string {
  const { exerciseId, loadKg, restSec } = item;
  const exercise = exerciseById(exerciseId);
  const load = needsLoad(item)
    ? t('dose.findLoad')
    : loadKg > 0 && `${loadText(loadKg, unit)} ${unit}`;
  return [
    exercise?.perSide && t('dose.perSide'),
    load,
    restSec > 0 && t('dose.rest', { seconds: restSec }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function sheetFacts(items: readonly Dose[]): string {
  return t('sheet.facts', { count: items.length, minutes: workoutMinutes(items) });
}

export function sheetHeading({ data, items }: WholeSheet): {
  letter: string;
  name: string;
  kicker: string | null;
  items: PlannedItem[];
} {
  const kicker = [data.dayLabel, data.source === 'generated' && t('sheet.generated')];
  return {
    // "Strength B" is told from "Strength A" by its last letter.
    letter: (/ (\w)$/.exec(data.name)?.[1] ?? [...data.name][0] ?? '').toUpperCase(),
    name: data.name,
    kicker: kicker.filter(Boolean).join(' · ') || null,
    items: items.map((item) => item.data),
  };
}

export function equipmentText({ equipment }: Exercise): string {
  return equipment.map((piece) => t(`equipment.${piece}`)).join(', ') || t('equipment.none');
}

/** "10 × 40": reps by load, or the reps alone when there was no load. */
export function setText({ exerciseId, reps, loadKg }: SetLog, unit: Unit): string {
  const amount = t(`dose.${exerciseById(exerciseId)?.measure ?? 'reps'}`, { amount: reps });
  return loadKg > 0 ? `${amount} × ${loadText(loadKg, unit)}` : amount;
}

/** A workout's sets, exercise by exercise. */
export function setsByExercise({ sets }: Workout): { exerciseId: string; sets: Workout['sets'] }[] {
  const groups = new Map<string, { exerciseId: string; sets: Saved<SetLog>[] }>();
  for (const set of sets) {
    const { exerciseId, order } = set.data;
    const group = groups.get(`${order} ${exerciseId}`) ?? { exerciseId, sets: [] };
    group.sets.push(set);
    groups.set(`${order} ${exerciseId}`, group);
  }
  return [...groups.values()];
}

export function workoutName({ data }: Workout): string {
  return data.sheet?.name ?? t('recordType.session');
}
