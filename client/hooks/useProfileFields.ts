import { useState } from 'react';

import { numberMessage } from '@/lib/format';
import { yearOfDay } from '@shared/days';
import { birthYearRule, HEIGHT_CM } from '@shared/limits';
import type { Profile } from '@shared/records/types';
import { parseOptionalNumber } from '@shared/typedNumber';

import { useFields, type Fields } from './useFields';
import { useToday } from './useToday';

type Editable = Omit<Profile, 'disclaimerAcceptedAt'>;
type Typed = Pick<Profile, 'sex' | 'unit'> & { height: string; birthYear: string };

export interface ProfileFieldsState extends Fields<Typed> {
  heightCm: number | null;
  errors: { height?: string; birthYear?: string };
  /** The profile as typed, or null after showing what is wrong with it. */
  submit(): Editable | null;
}

export function useProfileFields(profile?: Profile): ProfileFieldsState {
  const fields = useFields<Typed>({
    height: String(profile?.heightCm ?? ''),
    birthYear: String(profile?.birthYear ?? ''),
    sex: profile?.sex ?? null,
    unit: profile?.unit ?? 'kg',
  });
  const [submitted, setSubmitted] = useState(false);
  const { sex, unit } = fields.values;
  const yearRule = birthYearRule(yearOfDay(useToday()));
  const height = parseOptionalNumber(fields.values.height, HEIGHT_CM);
  const year = parseOptionalNumber(fields.values.birthYear, yearRule);

  return {
    ...fields,
    heightCm: height.ok ? height.value : null,
    errors: {
      height: submitted && !height.ok ? numberMessage(height.problem, HEIGHT_CM, 'cm') : undefined,
      birthYear: submitted && !year.ok ? numberMessage(year.problem, yearRule) : undefined,
    },
    submit() {
      setSubmitted(true);
      return height.ok && year.ok
        ? { heightCm: height.value, birthYear: year.value, sex, unit }
        : null;
    },
  };
}
