import type { ReactElement } from 'react';

import { t } from '@/lib/i18n';
import { UNITS, type Unit } from '@shared/weight/units';

import { Segmented } from '../ui/Segmented';

export function UnitChoice(props: { value: Unit; onChange(unit: Unit): void }): ReactElement {
  const options = UNITS.map((unit) => ({ value: unit, label: unit }));
  return <Segmented label={t('profile.units')} options={options} {...props} />;
}
