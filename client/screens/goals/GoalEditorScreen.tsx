import type { ReactElement } from 'react';

import { GoalCautions } from '@/components/goals/GoalCautions';
import { GoalPreview } from '@/components/goals/GoalPreview';
import { PaceChoice } from '@/components/goals/PaceChoice';
import { Banner } from '@/components/ui/Banner';
import { CheckRow } from '@/components/ui/CheckRow';
import { DateField } from '@/components/ui/DateField';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';
import { useGoalFields } from '@/hooks/useGoalFields';
import { useActiveGoal, useGoal } from '@/hooks/useGoals';
import { useBody, useHistory, useUnit } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { formatDay, formatWeight } from '@/lib/format';
import { healthyRangeText } from '@/lib/goalText';
import { t } from '@/lib/i18n';
import type { RouteProps } from '@/navigation/routes';
import { saveGoal } from '@/store/goals';
import { dateOfDay, dayOfDate, type Day } from '@shared/days';
import { kindOf } from '@shared/goals/course';
import { AVERAGE_DAYS } from '@shared/weight/trend';

export function GoalEditorScreen({ route, navigation }: RouteProps<'GoalEditor'>): ReactElement {
  const unit = useUnit();
  const today = useToday();
  const body = useBody();
  const latest = useHistory().at(-1);
  const edited = useGoal(route.params?.goalId);
  const activeGoal = useActiveGoal();
  const form = useForm();
  const fields = useGoalFields(edited?.data, route.params?.hold ?? false);
  const { values, setter, errors, question, targetDay, keptStartKg } = fields;

  const chooseDay = (day: Day): void => setter('date')(dateOfDay(day));
  const isHold = question?.targetKg === keptStartKg;
  // Holding asks for no pace, wherever today's weight happens to be.
  const asked = question && (isHold ? { ...question, currentKg: question.targetKg } : question);
  const open = fields.alreadyReached ? null : asked;
  const lastWeighIn = latest && {
    weight: formatWeight(latest.kg, unit),
    day: formatDay(latest.day),
  };
  const isStale = latest && today - latest.day >= AVERAGE_DAYS;

  function save(): void {
    const draft = fields.submit();
    if (draft) form.finish(saveGoal(draft, edited?.id), t('editor.saved'));
  }

  return (
    <FormScreen
      title={t(edited ? 'editor.edit' : 'editor.new')}
      form={form}
      dirty={fields.dirty}
      onSave={save}
    >
      {fields.asksCurrent && (
        <TextField
          label={t('editor.current')}
          autoFocus
          inputMode="decimal"
          suffix={unit}
          value={values.current}
          onChangeText={setter('current')}
          hint={t('editor.currentHint')}
          error={errors.current}
        />
      )}
      {isStale && keptStartKg === null && (
        <Banner
          text={t('editor.staleStart', lastWeighIn)}
          action={{ label: t('offer.weighIn'), onPress: () => navigation.navigate('LogWeight') }}
        />
      )}
      <TextField
        label={t('editor.target')}
        prominent
        autoFocus={!fields.asksCurrent && fields.initial.target === ''}
        selectTextOnFocus
        inputMode="decimal"
        suffix={unit}
        value={values.target}
        onChangeText={setter('target')}
        hint={[lastWeighIn && t('editor.latest', lastWeighIn), healthyRangeText(body, today, unit)]
          .filter(Boolean)
          .join(' ')}
        error={errors.target}
      />
      {fields.turnedAround && keptStartKg !== null && (
        <Banner
          icon="alert-triangle"
          text={t('editor.turnedAround', { weight: formatWeight(keptStartKg, unit) })}
          action={{ label: t('editor.restart'), onPress: () => setter('restart')(true) }}
        />
      )}
      {open && <PaceChoice question={open} targetDay={targetDay} onChoose={chooseDay} />}
      <DateField
        mode="date"
        label={t('editor.targetDate')}
        value={values.date}
        onChange={setter('date')}
        firstDay={today + 1}
        error={errors.date}
      />
      {open && (
        <>
          <GoalPreview
            question={open}
            kind={kindOf({ startKg: open.currentKg, targetKg: open.targetKg })}
            targetDay={targetDay}
          />
          <GoalCautions question={open} targetDay={targetDay} onChoose={chooseDay} />
        </>
      )}
      {fields.alreadyReached && !fields.turnedAround && (
        <Banner icon="award" text={t('editor.alreadyReached')} />
      )}
      {edited && (
        <CheckRow
          label={t('editor.restart')}
          hint={t('editor.restartHint', {
            weight: formatWeight(edited.data.startKg, unit),
            day: formatDay(dayOfDate(edited.data.startDate)),
          })}
          checked={values.restart}
          onChange={setter('restart')}
        />
      )}
      {(edited ? !edited.data.active : activeGoal && !activeGoal.data.achievedAt) && (
        <CheckRow
          label={t('editor.makeActive')}
          hint={t('editor.makeActiveHint')}
          checked={values.active}
          onChange={setter('active')}
        />
      )}
    </FormScreen>
  );
}
