import type { ReactElement } from 'react';

import { ProfileFields } from '@/components/profile/ProfileFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { useForm } from '@/hooks/useForm';
import { useProfileFields } from '@/hooks/useProfileFields';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { saveProfile } from '@/store/profile';

export function EditProfileScreen(): ReactElement {
  const fields = useProfileFields(useAppSelector((state) => state.records.profile?.data));
  const form = useForm();

  function save(): void {
    const profile = fields.submit();
    if (profile) form.finish(saveProfile(profile), t('profile.saved'));
  }

  return (
    <FormScreen title={t('profile.title')} form={form} dirty={fields.dirty} onSave={save}>
      <ProfileFields state={fields} />
    </FormScreen>
  );
}
