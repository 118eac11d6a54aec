import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BackupTrouble } from '@/components/account/BackupTrouble';
import { RestoreProgress } from '@/components/account/RestoreProgress';
import { SignedOutNotice } from '@/components/account/SignedOutNotice';
import { ActiveGoalCard } from '@/components/goals/ActiveGoalCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { LatestWeightCard } from '@/components/weight/LatestWeightCard';
import { useEntriesKeptFresh } from '@/hooks/useEntries';
import { useActiveGoal } from '@/hooks/useGoals';
import { useAppSelector, useHistory } from '@/hooks/useStore';
import { t } from '@/lib/i18n';

/** The part of Home that a save changes. */
function Overview(): ReactElement | null {
  const navigation = useNavigation();
  const goal = useActiveGoal();
  const latest = useHistory().at(-1);
  const catchingUp = useAppSelector((state) => state.account.owner?.catchingUp);
  useEntriesKeptFresh();
  // The entries appear when the download is whole, and until then are not to be called missing.
  if (catchingUp && !latest) return null;
  return (
    <>
      {goal && <ActiveGoalCard goal={goal} />}
      {latest ? (
        <LatestWeightCard latest={latest} />
      ) : (
        <EmptyState art="scale" title={t('home.emptyTitle')} message={t('home.emptyMessage')} />
      )}
      {!goal && (
        <Card>
          <Text color="muted">{t('home.goalInvitation')}</Text>
          <Button
            kind="outlined"
            compact
            label={t('goals.set')}
            onPress={() => navigation.navigate('GoalEditor')}
          />
        </Card>
      )}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const signedIn = useAppSelector((state) => state.account.token !== null);
  return (
    <Screen
      kind="tab"
      title={t('tabs.Home')}
      headerAction={
        <Button
          kind="plain"
          compact
          icon="flag"
          label={t('goals.title')}
          onPress={() => navigation.navigate('Goals')}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t('entry.log')}
          onPress={() => navigation.navigate('LogWeight')}
        />
      }
    >
      {signedIn ? <BackupTrouble /> : <SignedOutNotice />}
      <RestoreProgress />
      <Overview />
    </Screen>
  );
}
