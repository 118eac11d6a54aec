import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import { useUnit } from '@/hooks/useStore';
import { statusSentence } from '@/lib/goalText';
import { t } from '@/lib/i18n';
import type { GoalState, GoalStatus } from '@shared/goals/status';
import type { Goal, Saved } from '@shared/records/types';

import { Button } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { NextGoalOffer } from './NextGoalOffer';

type Offer = 'newDate' | 'reviewPace' | 'weighIn';

const LOOKS: Record<GoalState, [IconName, ColorName, Offer?]> = {
  achieved: ['award', 'doneText'],
  ahead: ['check-circle', 'doneText'],
  onTrack: ['check-circle', 'doneText'],
  holding: ['check-circle', 'doneText'],
  justStarted: ['sunrise', 'accent'],
  behind: ['clock', 'accent'],
  aboveHold: ['arrow-up-circle', 'accent'],
  belowHold: ['arrow-down-circle', 'accent'],
  due: ['calendar', 'accent', 'newDate'],
  plateau: ['minus-circle', 'accent', 'reviewPace'],
  noRecentWeighIn: ['clock', 'accent', 'weighIn'],
  unconfirmed: ['flag', 'accent', 'weighIn'],
};

/** The sentence on where the active goal stands, and the one action that would help. */
export function GoalStatusLine(props: { goal: Saved<Goal>; status: GoalStatus }): ReactElement {
  const { goal, status } = props;
  const navigation = useNavigation();
  const unit = useUnit();
  const [icon, color, offer] = LOOKS[status.state];
  const act = (): void =>
    offer === 'weighIn'
      ? navigation.navigate('LogWeight')
      : navigation.navigate('GoalEditor', { goalId: goal.id });
  return (
    <>
      <Row top>
        <Icon name={icon} color={color} />
        <Text variant="small">{statusSentence(goal.data, status, unit)}</Text>
      </Row>
      {offer && <Button kind="outlined" compact label={t(`offer.${offer}`)} onPress={act} />}
      {status.result && goal.data.active && (
        <NextGoalOffer onChoose={(hold) => navigation.navigate('GoalEditor', { hold })} />
      )}
    </>
  );
}
