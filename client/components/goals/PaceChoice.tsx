import type { ReactElement } from 'react';

import { t } from '@/lib/i18n';
import type { Day } from '@shared/days';
import { pacesFor, type GoalQuestion } from '@shared/goals/advice';

import { Field } from '../ui/Field';
import { Segmented } from '../ui/Segmented';

interface Props {
  question: GoalQuestion;
  targetDay: Day | null;
  onChoose(day: Day): void;
}

export function PaceChoice({ question, targetDay, onChoose }: Props): ReactElement | null {
  const paces = pacesFor(question);
  if (paces.length === 0) return null;
  return (
    <Field label={t('editor.pace')}>
      <Segmented
        label={t('editor.pace')}
        options={paces.map((pace) => ({
          value: pace,
          label: t(`editor.${pace.name}`),
          hint: t('editor.paceHint', { amount: pace.perWeek, unit: question.unit }),
        }))}
        value={paces.find(({ day }) => day === targetDay) ?? null}
        onChange={({ day }) => onChoose(day)}
      />
    </Field>
  );
}
