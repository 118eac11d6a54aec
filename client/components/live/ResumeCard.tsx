import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';

import { useOpenWorkout } from '@/hooks/useWorkouts';
import { t } from '@/lib/i18n';

import { LinkCard } from '../ui/LinkCard';

export function ResumeCard(): ReactElement | null {
  const navigation = useNavigation();
  // It lies behind the workout itself, which is drawn first.
  const workout = useDeferredValue(useOpenWorkout());
  if (!workout) return null;
  const done = workout.sets.filter(({ data }) => data.done).length;
  const value = [
    workout.data.sheet?.name,
    t('live.setsDone', { done, total: workout.sets.length }),
  ];
  return (
    <LinkCard
      icon="play"
      label={t('live.resumeWorkout')}
      value={value.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('LiveWorkout')}
    />
  );
}
