import { useState } from 'react';

import { weightMessage, weightText } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { GoalDraft } from '@/store/goals';
import { dateOfDay, type Day } from '@shared/days';
import { parseTargetDate, type GoalQuestion } from '@shared/goals/advice';
import { directionOf } from '@shared/goals/course';
import { achievedAtOf } from '@shared/goals/settle';
import { GOAL_MAX_YEARS } from '@shared/limits';
import type { Goal } from '@shared/records/types';
import { parseWeight } from '@shared/weight/units';

import { useFields, type Fields } from './useFields';
import { useBody, useHistory, useUnit } from './useStore';
import { useToday } from './useToday';

const HOLD_DAYS = 84;

interface Typed {
  current: string;
  target: string;
  date: string;
  restart: boolean;
  active: boolean;
}

interface GoalFields extends Fields<Typed> {
  /** Whether there is no weigh-in to start from. */
  asksCurrent: boolean;
  errors: Partial<Record<'current' | 'target' | 'date', string>>;
  /** Known as soon as both weights can be read. */
  question: GoalQuestion | null;
  targetDay: Day | null;
  /** The start that the goal keeps, unless it is new or restarted. */
  keptStartKg: number | null;
  /** Whether a weigh-in since the kept start has reached the typed target. */
  alreadyReached: boolean;
  /** Whether the typed target lies on the other side of the kept start. */
  turnedAround: boolean;
  /** The goal as typed, or null after showing what is wrong with it. */
  submit(): GoalDraft | null;
}

export function useGoalFields(edited: Goal | undefined, hold: boolean): GoalFields {
  const unit = useUnit();
  const today = useToday();
  const body = useBody();
  const history = useHistory();
  const latestKg = history.at(-1)?.kg;
  const fields = useFields<Typed>({
    current: '',
    target: weightText(edited?.targetKg ?? (hold ? latestKg : undefined), unit),
    date: edited?.targetDate ?? (hold ? dateOfDay(today + HOLD_DAYS) : ''),
    restart: false,
    active: edited?.active ?? true,
  });
  const { values } = fields;
  const [submitted, setSubmitted] = useState(false);

  const kept = values.restart ? undefined : edited;
  const knownKg = latestKg ?? kept?.startKg;
  const current = knownKg
    ? ({ ok: true, value: knownKg } as const)
    : parseWeight(values.current, unit);
  const currentKg = current.ok ? current.value : undefined;
  // A target that reads the same as the start is the start, which makes a hold goal.
  const target = parseWeight(values.target, unit, [kept?.startKg ?? currentKg, edited?.targetKg]);
  const date = parseTargetDate(values.date, today);
  const alreadyReached = Boolean(
    kept && target.ok && achievedAtOf({ ...kept, targetKg: target.value }, history, unit),
  );
  // An achieved goal's date is history, and may stay in the past.
  const dateProblem =
    date.ok || (alreadyReached && values.date === kept?.targetDate) ? null : date.problem;
  const dateIsWhole = dateProblem !== 'incomplete' && values.date !== fields.initial.date;

  return {
    ...fields,
    alreadyReached,
    turnedAround: Boolean(
      kept && target.ok && directionOf(kept) * directionOf({ ...kept, targetKg: target.value }) < 0,
    ),
    asksCurrent: knownKg === undefined,
    keptStartKg: kept?.startKg ?? null,
    targetDay: date.ok ? date.value : null,
    question:
      current.ok && target.ok
        ? { currentKg: current.value, targetKg: target.value, today, body, unit }
        : null,
    errors: {
      current: submitted && !current.ok ? weightMessage(current.problem, unit) : undefined,
      target: submitted && !target.ok ? weightMessage(target.problem, unit) : undefined,
      date:
        dateProblem && (submitted || dateIsWhole)
          ? t(`editor.${dateProblem}`, { years: GOAL_MAX_YEARS })
          : undefined,
    },
    submit() {
      setSubmitted(true);
      if (!current.ok || !target.ok || dateProblem) return null;
      return {
        targetKg: target.value,
        targetDate: values.date,
        active: values.active,
        startKg: kept ? null : current.value,
      };
    },
  };
}
