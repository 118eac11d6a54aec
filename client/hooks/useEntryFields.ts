import { useState } from 'react';
import { useStore } from 'react-redux';

import type { SavedEntry } from '@/lib/database/weightEntries';
import { weightMessage, weightText } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { State } from '@/store/store';
import type { EntryDraft, PhotoEdit } from '@/store/weightEntries';
import { dayAt, localOffsetAt, wallClockAt, type WallClock } from '@shared/days';
import { NOTE_MAX_LENGTH } from '@shared/limits';
import { implausibleBeside, withoutWeighIn, type WeighIn } from '@shared/weight/history';
import { parseTakenAt, type Moment } from '@shared/weight/takenAt';
import { parseWeight } from '@shared/weight/units';

import { useFields, type Fields } from './useFields';
import { useUnit } from './useStore';

interface Typed extends WallClock {
  weight: string;
  note: string;
  photo: PhotoEdit;
}

type Errors = Partial<Record<'weight' | 'date' | 'note', string>>;

export interface CheckedEntry {
  draft: EntryDraft;
  /** The neighbour beside which this weight looks like a typo. */
  doubt: WeighIn | null;
}

interface EntryFields extends Fields<Typed> {
  errors: Errors;
  /** The entry as typed, or null after showing what is wrong with it. */
  submit(): CheckedEntry | null;
}

function thisMoment(): Moment {
  const time = Date.now();
  return { time, utcOffsetMin: localOffsetAt(time) };
}

export function useEntryFields(entry?: SavedEntry): EntryFields {
  const unit = useUnit();
  // Read without subscribing, or a save would render the form again just before it closes.
  const store = useStore<State>();
  const [opened] = useState(thisMoment);
  const original = entry && {
    time: Date.parse(entry.data.takenAt),
    utcOffsetMin: entry.data.utcOffsetMin,
  };
  const shown = original ?? opened;
  const [startKg] = useState(
    () => entry?.data.weightKg ?? store.getState().records.history.at(-1)?.kg,
  );
  const fields = useFields<Typed>({
    ...wallClockAt(shown.time, shown.utcOffsetMin),
    weight: weightText(startKg, unit),
    note: entry?.data.note ?? '',
    photo: 'keep',
  });
  const { values, initial } = fields;
  // An error stands until its field changes.
  const [refused, setRefused] = useState<{ values: Typed; errors: Errors }>({ values, errors: {} });
  const unchanged = (name: keyof Typed): boolean => refused.values[name] === values[name];

  const note = values.note.trim();
  const excess = note.length - NOTE_MAX_LENGTH;

  function submit(): CheckedEntry | null {
    const weight = parseWeight(values.weight, unit, [startKg]);
    // "Now" keeps its seconds, which order it against a goal set in the same minute.
    const isNow = !original && values.date === initial.date && values.time === initial.time;
    const taken = parseTakenAt(values, Date.now(), isNow ? opened : original);
    if (!weight.ok || !taken.ok || excess > 0) {
      const errors = {
        weight: weight.ok ? undefined : weightMessage(weight.problem, unit),
        date: taken.ok ? undefined : t(`entry.${taken.problem}`),
      };
      setRefused({ values, errors });
      return null;
    }
    const { time, utcOffsetMin } = taken.value;
    const candidate = { id: '', time, day: dayAt(time, utcOffsetMin), kg: weight.value };
    const confirmedBefore = weight.value === entry?.data.weightKg && time === original?.time;
    const { history } = store.getState().records;
    const others = entry ? withoutWeighIn(history, entry.id) : history;
    return {
      draft: { weightKg: weight.value, taken: taken.value, note: note || null },
      doubt: confirmedBefore ? null : implausibleBeside(others, candidate),
    };
  }

  return {
    ...fields,
    submit,
    errors: {
      weight: unchanged('weight') ? refused.errors.weight : undefined,
      date: unchanged('date') && unchanged('time') ? refused.errors.date : undefined,
      note: excess > 0 ? t('entry.noteTooLong', { max: NOTE_MAX_LENGTH, excess }) : undefined,
    },
  };
}
