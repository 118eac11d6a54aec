import type { ReactElement } from 'react';

import { useBody } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { t } from '@/lib/i18n';
import { yearOfDay } from '@shared/days';
import { bmiCategory, bmiOf, mayBeUnder18 } from '@shared/weight/bmi';

import { Stat } from '../ui/Stat';

/** Hidden when the height is not known. */
export function BmiStat(props: { label: string; weightKg: number }): ReactElement | null {
  const body = useBody();
  const young = mayBeUnder18(body, yearOfDay(useToday()));
  if (body.heightCm === null) return null;
  const bmi = bmiOf(props.weightKg, body.heightCm);
  const detail = t(`bmi.${young ? 'notAdult' : bmiCategory(bmi)}`);
  return <Stat label={props.label} value={bmi.toFixed(1)} detail={detail} />;
}
