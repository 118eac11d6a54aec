import type { ReactElement } from 'react';

import { formatDay, formatWeight } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { Day } from '@shared/days';
import { cautionsFor, pacesFor, SAFE_KG_PER_WEEK, type GoalQuestion } from '@shared/goals/advice';

import { Banner } from '../ui/Banner';

interface Props {
  question: GoalQuestion;
  targetDay: Day | null;
  onChoose(day: Day): void;
}

/** Cautions never block a save. One about pace offers the earliest of the suggested dates. */
export function GoalCautions({ question, targetDay, onChoose }: Props): ReactElement {
  const safer = pacesFor(question).at(-1);
  const saferDate = safer && {
    label: t('caution.saferDate', { day: formatDay(safer.day) }),
    onPress: () => onChoose(safer.day),
  };
  return (
    <>
      {cautionsFor(question, targetDay).map((caution) => (
        <Banner
          key={caution}
          icon="alert-triangle"
          text={t(`caution.${caution}`, {
            loss: formatWeight(SAFE_KG_PER_WEEK.lose, question.unit),
            gain: formatWeight(SAFE_KG_PER_WEEK.gain, question.unit),
          })}
          action={caution === 'fastLoss' || caution === 'fastGain' ? saferDate : undefined}
        />
      ))}
    </>
  );
}
