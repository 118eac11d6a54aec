import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useBody, useUnit } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { saveProfile } from '@/store/profile';
import { feetAndInches } from '@shared/weight/units';

import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { LinkCard } from '../ui/LinkCard';
import { UnitChoice } from './UnitChoice';

export function ProfileSettings(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { heightCm, birthYear } = useBody();
  const unit = useUnit();
  const { failure, run } = useAction();
  const summary = [
    heightCm && `${heightCm} cm`,
    heightCm && unit === 'lb' && t('profile.feetAndInches', feetAndInches(heightCm)),
    birthYear && t('profile.born', { year: birthYear }),
  ].filter(Boolean);

  return (
    <>
      <LinkCard
        icon="user"
        label={t('profile.title')}
        value={summary.join(' · ') || t('profile.notSet')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <Card title={t('profile.units')}>
        <UnitChoice
          value={unit}
          onChange={(chosen) => void run(() => dispatch(saveProfile({ unit: chosen })))}
        />
        {failure && <Banner tone="error" text={t('common.changeFailed')} />}
      </Card>
    </>
  );
}
