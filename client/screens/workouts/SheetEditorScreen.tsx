import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { GeneratedNotice } from '@/components/workouts/GeneratedNotice';
import { ItemEditor } from '@/components/workouts/ItemEditor';
import { useForm } from '@/hooks/useForm';
import { useSheetFields } from '@/hooks/useSheetFields';
import { t } from '@/lib/i18n';
import type { RouteProps } from '@/navigation/routes';
import { writeSheet } from '@/store/sheets';

export function SheetEditorScreen({ route, navigation }: RouteProps<'SheetEditor'>): ReactElement {
  const { sheet, picked } = route.params ?? {};
  const form = useForm();
  const fields = useSheetFields(sheet);
  const { errors } = fields;

  // The library hands its choice back as a parameter.
  const [lastPickId, setLastPickId] = useState(picked?.id);
  if (picked && picked.id !== lastPickId) {
    setLastPickId(picked.id);
    fields.add(picked.id, picked.exerciseId);
  }

  function save(): void {
    const draft = fields.submit();
    if (draft) form.finish(writeSheet(draft, sheet?.id), t('sheet.saved'));
  }

  return (
    <FormScreen
      title={t(sheet ? 'sheet.edit' : 'sheet.new')}
      form={form}
      dirty={fields.dirty}
      onSave={save}
    >
      <GeneratedNotice sheet={sheet?.data} />
      <TextField
        label={t('sheet.name')}
        autoFocus={!sheet}
        value={fields.name}
        onChangeText={fields.setName}
        error={errors.name}
      />
      {fields.items.map((item, index) => (
        <ItemEditor
          key={item.id}
          items={fields.items}
          item={item}
          errors={errors.byItem[index]}
          onChange={fields.setItems}
        />
      ))}
      {errors.items && <Banner tone="error" text={errors.items} />}
      <Button
        kind="outlined"
        icon="plus"
        label={t('sheet.add')}
        onPress={() => navigation.navigate('Library', { picking: true })}
      />
    </FormScreen>
  );
}
