import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Confirm } from '@/components/ui/Confirm';
import { DateField } from '@/components/ui/DateField';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { Row } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { PhotoField } from '@/components/weight/PhotoField';
import { useEntryFields, type CheckedEntry } from '@/hooks/useEntryFields';
import { useForm } from '@/hooks/useForm';
import { useUnit } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { formatDay, formatWeight } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { RouteProps } from '@/navigation/routes';
import { deleteWeightEntry, saveWeightEntry } from '@/store/weightEntries';

export function LogWeightScreen({ route }: RouteProps<'LogWeight'>): ReactElement {
  const entry = route.params?.entry;
  const unit = useUnit();
  const today = useToday();
  const form = useForm();
  const { values, setter, dirty, errors, submit } = useEntryFields(entry);
  const [doubted, setDoubted] = useState<CheckedEntry | null>(null);

  const save = ({ draft }: CheckedEntry): void =>
    form.finish(saveWeightEntry(draft, values.photo, entry?.id), t('entry.saved'));

  function check(): void {
    const checked = submit();
    if (checked?.doubt) setDoubted(checked);
    else if (checked) save(checked);
  }

  return (
    <FormScreen
      title={t(entry ? 'entry.edit' : 'entry.log')}
      form={form}
      dirty={dirty}
      onSave={check}
    >
      <TextField
        label={t('entry.weight')}
        prominent
        autoFocus={!entry}
        selectTextOnFocus
        inputMode="decimal"
        suffix={unit}
        value={values.weight}
        onChangeText={setter('weight')}
        onSubmitEditing={check}
        error={errors.weight}
      />
      <Row top wrap>
        <DateField
          mode="date"
          label={t('entry.date')}
          value={values.date}
          onChange={setter('date')}
          lastDay={today}
          error={errors.date}
          style={styles.moment}
        />
        <DateField
          mode="time"
          label={t('entry.time')}
          value={values.time}
          onChange={setter('time')}
          style={styles.moment}
        />
      </Row>
      <TextField
        label={t('entry.note')}
        multiline
        placeholder={t('common.optional')}
        value={values.note}
        onChangeText={setter('note')}
        error={errors.note}
      />
      <PhotoField entry={entry} value={values.photo} onChange={setter('photo')} />
      {entry && (
        <DeleteButton
          label={t('entry.delete')}
          question={t('entry.deleteQuestion')}
          consequence={t('entry.deleteConsequence')}
          onDelete={() => form.finish(deleteWeightEntry(entry.id), t('entry.deleted'))}
        />
      )}
      {doubted?.doubt && (
        <Confirm
          title={t('entry.doubtTitle')}
          message={t('entry.doubtMessage', {
            typed: formatWeight(doubted.draft.weightKg, unit),
            nearest: formatWeight(doubted.doubt.kg, unit),
            day: formatDay(doubted.doubt.day),
          })}
          confirmLabel={t('entry.doubtConfirm')}
          cancelLabel={t('entry.doubtCorrect')}
          onConfirm={() => save(doubted)}
          onClose={() => setDoubted(null)}
        />
      )}
    </FormScreen>
  );
}

// Each is as wide as its text, so that large text puts the time under the date.
const styles = StyleSheet.create({ moment: { flexGrow: 1 } });
