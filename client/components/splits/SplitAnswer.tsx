import type { ReactElement } from 'react';

import type { SplitForm } from '@/hooks/useSplitAnswers';
import { t } from '@/lib/i18n';
import { LEVELS, LOCATIONS } from '@shared/exercises/exercise';
import {
  DAYS_PER_WEEK,
  INJURIES_MAX_LENGTH,
  TICKABLE_EQUIPMENT,
  TRAINING_GOALS,
} from '@shared/splits/request';

import { FreeTextField } from '../plans/FreeTextField';
import { Chips } from '../ui/Chips';
import type { IconName } from '../ui/Icon';
import { OptionCards } from '../ui/OptionCards';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const ICONS = {
  lose_fat: 'trending-down',
  gain_muscle: 'trending-up',
  general_fitness: 'heart',
  gym: 'zap',
  home: 'home',
  outdoors: 'sun',
  beginner: 'sunrise',
  intermediate: 'bar-chart',
  advanced: 'award',
} satisfies Record<string, IconName>;

const USUAL_MINUTES = ['20', '30', '45', '60', '90'];
const DAYS = Array.from(
  { length: DAYS_PER_WEEK.max - DAYS_PER_WEEK.min + 1 },
  (_, index) => DAYS_PER_WEEK.min + index,
);

function cardsFor<Value extends keyof typeof ICONS>(
  values: readonly Value[],
): { value: Value; icon: IconName; title: string; hint: string }[] {
  return values.map((value) => {
    const name: keyof typeof ICONS = value;
    return {
      value,
      icon: ICONS[name],
      title: t(`answer.${name}.title`),
      hint: t(`answer.${name}.hint`),
    };
  });
}

/** The control that answers the current question. */
export function SplitAnswer({ form }: { form: SplitForm }): ReactElement {
  const { question, values, setter, error } = form;
  const label = t(`question.${question}.title`);
  switch (question) {
    case 'goal':
      return (
        <OptionCards
          label={label}
          options={cardsFor(TRAINING_GOALS)}
          value={values.goal}
          onChange={setter('goal')}
        />
      );
    case 'location':
      return (
        <OptionCards
          label={label}
          options={cardsFor(LOCATIONS)}
          value={values.location}
          onChange={setter('location')}
        />
      );
    case 'experience':
      return (
        <OptionCards
          label={label}
          options={cardsFor(LEVELS)}
          value={values.experience}
          onChange={setter('experience')}
        />
      );
    case 'equipment': {
      const place = values.location === 'outdoors' ? 'outdoors' : 'home';
      return (
        <>
          <Chips
            label={label}
            options={TICKABLE_EQUIPMENT[place]}
            labelOf={(piece) => t(`equipment.${piece}`)}
            value={values.equipment}
            onChange={setter('equipment')}
          />
          <Text variant="small" color="muted">
            {t(`question.equipment.${place}`)}
          </Text>
        </>
      );
    }
    case 'days':
      return (
        <Segmented
          label={label}
          options={DAYS.map((value) => ({
            value,
            label: t('question.days.option', { days: value }),
          }))}
          value={values.daysPerWeek}
          onChange={setter('daysPerWeek')}
        />
      );
    case 'minutes':
      return (
        <>
          <TextField
            label={t('question.minutes.label')}
            prominent
            selectTextOnFocus
            inputMode="numeric"
            value={values.minutes}
            onChangeText={setter('minutes')}
            error={error}
          />
          <Segmented
            label={label}
            options={USUAL_MINUTES.map((value) => ({ value, label: value }))}
            value={values.minutes}
            onChange={setter('minutes')}
          />
        </>
      );
    case 'injuries':
      return (
        <>
          <FreeTextField
            label={t('question.injuries.label')}
            placeholder={t('question.injuries.example')}
            value={values.injuries}
            onChange={setter('injuries')}
            maxLength={INJURIES_MAX_LENGTH}
            suggestions={t('question.injuries.suggestions', { returnObjects: true })}
            error={error}
          />
          <Text variant="caption" color="muted">
            {t('split.privacy')}
          </Text>
        </>
      );
  }
}
