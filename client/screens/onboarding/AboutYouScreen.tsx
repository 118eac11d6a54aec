import type { ReactElement } from 'react';

import { RestoreProgress } from '@/components/account/RestoreProgress';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useProfileFields } from '@/hooks/useProfileFields';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import type { RouteProps } from '@/navigation/routes';
import { saveProfile } from '@/store/profile';

export function AboutYouScreen({ route, navigation }: RouteProps<'AboutYou'>): ReactElement {
  const dispatch = useAppDispatch();
  const signedIn = useAppSelector((state) => state.account.token !== null);
  const fields = useProfileFields();
  const { busy, failure, run } = useAction();

  function save(): void {
    const profile = fields.submit();
    const disclaimerAcceptedAt = route.params.acceptedAt;
    if (profile) void run(() => dispatch(saveProfile({ ...profile, disclaimerAcceptedAt })));
  }

  return (
    <Screen
      kind="form"
      title={t('profile.aboutYou')}
      footer={
        <>
          {failure && <Banner tone="error" text={t('common.saveFailed')} />}
          <Button label={t('common.continue')} busy={busy} onPress={save} />
          {!signedIn && (
            <Button
              kind="plain"
              compact
              label={t('signIn.haveAccount')}
              onPress={() => navigation.navigate('SignIn', { intent: 'sign_in' })}
            />
          )}
        </>
      }
    >
      <RestoreProgress />
      <Text color="muted">{t('profile.intro')}</Text>
      <ProfileFields state={fields} />
    </Screen>
  );
}
