import { useState } from 'react';

import type { WholeSheet } from '@/lib/database/sheets';
import { numberMessage } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { PlannedItem } from '@/lib/workoutText';
import type { SheetDraft } from '@/store/sheets';
import { exerciseById, type Measure } from '@shared/exercises';
import { SHEET } from '@shared/limits';
import { parseTypedNumber } from '@shared/typedNumber';
import { loadRule, loadText, parseLoad } from '@shared/weight/load';
import type { Unit } from '@shared/weight/units';

import { useFields } from './useFields';
import { useUnit } from './useStore';

export type ItemField = 'sets' | 'reps' | 'loadKg' | 'restSec';
export type ItemErrors = Partial<Record<ItemField, string>>;

export interface TypedItem extends Record<ItemField, string> {
  /** A saved item's id, or a temporary one. */
  id: string;
  exerciseId: string;
  shownKg: number;
}

const FIRST_DOSE: Record<Measure, Pick<PlannedItem, 'sets' | 'reps' | 'restSec'>> = {
  reps: { sets: 3, reps: 10, restSec: 60 },
  seconds: { sets: 3, reps: 30, restSec: 60 },
  minutes: { sets: 1, reps: 10, restSec: 0 },
};

function typedItem(id: string, item: PlannedItem, unit: Unit): TypedItem {
  const { exerciseId, sets, reps, restSec, loadKg } = item;
  const texts = { sets: String(sets), reps: String(reps), restSec: String(restSec) };
  return { id, exerciseId, ...texts, loadKg: loadText(loadKg, unit), shownKg: loadKg };
}

function readItem(
  typed: TypedItem,
  unit: Unit,
): { item: SheetDraft['items'][number]; errors: ItemErrors } {
  const item = {
    id: typed.id,
    exerciseId: typed.exerciseId,
    sets: 0,
    reps: 0,
    loadKg: 0,
    restSec: 0,
  };
  const errors: ItemErrors = {};
  for (const field of ['sets', 'reps', 'loadKg', 'restSec'] as const) {
    const isLoad = field === 'loadKg';
    const rule = isLoad ? loadRule(unit) : { ...SHEET[field], decimals: 0 };
    const parsed = isLoad
      ? parseLoad(typed.loadKg, unit, typed.shownKg)
      : parseTypedNumber(typed[field], rule);
    if (parsed.ok) item[field] = parsed.value;
    else errors[field] = numberMessage(parsed.problem, rule);
  }
  return { item, errors };
}

interface SheetFields {
  name: string;
  items: TypedItem[];
  dirty: boolean;
  errors: { name?: string; items?: string; byItem: ItemErrors[] };
  setName(name: string): void;
  setItems(items: TypedItem[]): void;
  add(id: string, exerciseId: string): void;
  /** The sheet as typed, or null after showing what is wrong with it. */
  submit(): SheetDraft | null;
}

export function useSheetFields(sheet: WholeSheet | undefined): SheetFields {
  const unit = useUnit();
  const { values, setter, dirty } = useFields({
    name: sheet?.data.name ?? '',
    items: sheet?.items.map(({ id, data }) => typedItem(id, data, unit)) ?? [],
  });
  const [submitted, setSubmitted] = useState(false);
  const name = values.name.trim();
  const read = values.items.map((item) => readItem(item, unit));
  const errors = {
    name:
      name === '' || name.length > SHEET.nameLength
        ? t('sheet.badName', { max: SHEET.nameLength })
        : undefined,
    items:
      read.length === 0
        ? t('sheet.noExercises')
        : read.some((one) => Object.keys(one.errors).length > 0)
          ? t('sheet.checkFields')
          : undefined,
    byItem: read.map((one) => one.errors),
  };

  return {
    ...values,
    dirty,
    errors: submitted ? errors : { byItem: [] },
    setName: setter('name'),
    setItems: setter('items'),
    add(id, exerciseId) {
      const dose = FIRST_DOSE[exerciseById(exerciseId)?.measure ?? 'reps'];
      setter('items')([...values.items, typedItem(id, { exerciseId, loadKg: 0, ...dose }, unit)]);
    },
    submit() {
      setSubmitted(true);
      if (errors.name || errors.items) return null;
      return {
        source: 'manual',
        dayLabel: null,
        ...sheet?.data,
        name,
        items: read.map(({ item }) => item),
      };
    },
  };
}
