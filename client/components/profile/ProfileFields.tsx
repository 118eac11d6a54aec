import type { ReactElement } from 'react';

import type { ProfileFieldsState } from '@/hooks/useProfileFields';
import { t } from '@/lib/i18n';
import { feetAndInches } from '@shared/weight/units';

import { Field } from '../ui/Field';
import { Stack } from '../ui/layout';
import { Segmented } from '../ui/Segmented';
import { TextField } from '../ui/TextField';
import { UnitChoice } from './UnitChoice';

export function ProfileFields({ state }: { state: ProfileFieldsState }): ReactElement {
  const { values, setter, errors, heightCm } = state;
  const inFeet = values.unit === 'lb' && heightCm !== null;
  return (
    <Stack gap="lg">
      <Field label={t('profile.units')}>
        <UnitChoice value={values.unit} onChange={setter('unit')} />
      </Field>
      <TextField
        label={t('profile.height')}
        inputMode="decimal"
        value={values.height}
        onChangeText={setter('height')}
        hint={
          inFeet ? t('profile.feetAndInches', feetAndInches(heightCm)) : t('profile.heightHint')
        }
        error={errors.height}
      />
      <TextField
        label={t('profile.birthYear')}
        inputMode="numeric"
        value={values.birthYear}
        onChangeText={setter('birthYear')}
        error={errors.birthYear}
      />
      <Field label={t('profile.sex')}>
        <Segmented
          label={t('profile.sex')}
          options={(['female', 'male', 'other'] as const).map((value) => ({
            value,
            label: t(`profile.${value}`),
          }))}
          value={values.sex}
          onChange={(sex) => setter('sex')(sex === values.sex ? null : sex)}
        />
      </Field>
    </Stack>
  );
}
