import { useState } from 'react';

import { numberMessage } from '@/lib/format';
import { t } from '@/lib/i18n';
import { savePreferences } from '@/store/preferences';
import type { TypedSet } from '@/store/preferencesSlice';
import { restFor } from '@/store/rest';
import { markSet } from '@/store/workouts';
import { SHEET } from '@shared/limits';
import type { Saved, SetLog } from '@shared/records/types';
import { parseTypedNumber } from '@shared/typedNumber';
import { loadRule, loadText, parseLoad } from '@shared/weight/load';

import { useAppDispatch, useAppSelector, useUnit } from './useStore';

const REPS_RULE = { ...SHEET.reps, decimals: 0 };

export interface SetRowState extends TypedSet {
  id: string;
  number: number;
  done: boolean;
  error?: string;
  type(field: keyof TypedSet, text: string): void;
  toggle(): void;
}

/** The rows of one exercise. What is typed is kept as a draft until its tick stores it. */
export function useSetRows(sets: readonly Saved<SetLog>[]): SetRowState[] {
  const dispatch = useAppDispatch();
  const unit = useUnit();
  const drafts = useAppSelector((state) => state.preferences.typedSets);
  const [problem, setProblem] = useState<{ id: string; text: string } | null>(null);

  return sets.map(({ id, data }, index) => {
    // A draft typed before a change of unit would mean another load now.
    const draft = data.done || drafts[id]?.unit !== unit ? undefined : drafts[id];
    const load = draft?.load ?? loadText(data.loadKg, unit);
    const reps = draft?.reps ?? String(data.reps);
    const refuse = (text: string): void => setProblem({ id, text });

    function toggle(): void {
      const typedLoad = parseLoad(load, unit, data.loadKg);
      const typedReps = parseTypedNumber(reps, REPS_RULE);
      if (!typedLoad.ok)
        return refuse(
          `${t('live.load')}: ${numberMessage(typedLoad.problem, loadRule(unit), unit)}`,
        );
      if (!typedReps.ok)
        return refuse(`${t('sheet.reps')}: ${numberMessage(typedReps.problem, REPS_RULE)}`);
      setProblem(null);
      void dispatch(restFor(data.done ? 0 : (data.restSec ?? 0)));
      const result = data.done ? null : { loadKg: typedLoad.value, reps: typedReps.value };
      dispatch(markSet(id, result)).catch(() => refuse(t('common.changeFailed')));
    }

    function type(field: keyof TypedSet, text: string): void {
      // A changed load carries to the later sets.
      const changed = field === 'load' ? sets.slice(index) : sets.slice(index, index + 1);
      const edits = changed
        .filter((set) => !set.data.done)
        .map((set) => [
          set.id,
          { ...(drafts[set.id]?.unit === unit && drafts[set.id]), unit, [field]: text },
        ]);
      setProblem(null);
      void dispatch(savePreferences({ typedSets: { ...drafts, ...Object.fromEntries(edits) } }));
    }

    const error = problem?.id === id ? problem.text : undefined;
    return { id, number: data.setIndex + 1, done: data.done, load, reps, error, type, toggle };
  });
}
