import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useSignIn } from '@/hooks/useSignIn';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import type { RouteProps } from '@/navigation/routes';
import { CODE_MINUTES } from '@shared/accounts/signIn';

export function SignInScreen({ route, navigation }: RouteProps<'SignIn'>): ReactElement {
  const { intent } = route.params;
  const signIn = useSignIn(() => navigation.isFocused() && navigation.goBack());
  const { step, busy, fieldError, failure } = signIn;
  const owner = useAppSelector((state) => state.account.owner);
  const [email, setEmail] = useState(owner?.session === 'expired' ? owner.email : '');
  const [code, setCode] = useState('');
  const question = step.name === 'upload' ? step.grant.question : null;
  useAndroidBack(step.name === 'email' ? null : signIn.startOver);

  const next = {
    email: { label: t('signIn.sendCode'), onPress: () => signIn.sendCode(email) },
    code: { label: t(`signIn.${intent}`), onPress: () => signIn.verify(code, intent) },
    upload: { label: t('signIn.upload'), onPress: () => signIn.answerUpload(true) },
  }[step.name];

  function close(): void {
    signIn.startOver();
    navigation.goBack();
  }

  return (
    <Screen
      kind="form"
      title={t(`signIn.${intent}`)}
      onClose={close}
      footer={
        <>
          {failure && <Banner tone="error" text={failure} />}
          <Button busy={busy} {...next} />
          {question && (
            <Button
              kind="outlined"
              label={t('signIn.keepLocal')}
              onPress={() => signIn.answerUpload(false)}
            />
          )}
        </>
      }
    >
      {step.name === 'email' && (
        <>
          <Text color="muted">{t(`signIn.${intent}_intro`)}</Text>
          <TextField
            label={t('signIn.email')}
            autoFocus
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            value={email}
            onChangeText={setEmail}
            onSubmitEditing={next.onPress}
            error={fieldError}
          />
        </>
      )}
      {step.name === 'code' && (
        <>
          <Text color="muted" aria-live="polite">
            {t(step.resent ? 'signIn.resent' : 'signIn.sent', {
              email: step.email,
              minutes: CODE_MINUTES,
            })}
          </Text>
          <TextField
            label={t('signIn.code')}
            prominent
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
            value={code}
            onChangeText={setCode}
            onSubmitEditing={next.onPress}
            error={fieldError}
          />
          {signIn.unknownUser && (
            <Banner
              tone="error"
              text={t('signIn.unknownUser')}
              action={{
                label: t('signIn.createInstead'),
                onPress: () => signIn.verify(code, 'sign_up'),
              }}
            />
          )}
          <Button
            kind="plain"
            compact
            label={t('signIn.resend')}
            onPress={() => signIn.sendCode(email)}
          />
          <Button
            kind="plain"
            compact
            label={t('signIn.otherAddress')}
            onPress={signIn.startOver}
          />
        </>
      )}
      {step.name === 'upload' && question && (
        <>
          <Text variant="title" level={2}>
            {t('signIn.uploadTitle')}
          </Text>
          {question.previousEmail && (
            <Banner
              icon="alert-triangle"
              text={t('signIn.otherOwner', { email: question.previousEmail })}
            />
          )}
          <Text color="muted">
            {t('signIn.uploadMessage', { count: question.records, email: step.grant.email })}
          </Text>
        </>
      )}
    </Screen>
  );
}
