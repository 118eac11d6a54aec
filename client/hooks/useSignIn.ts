import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError } from '@/lib/api/apiError';
import { failureText } from '@/lib/failureText';
import { t } from '@/lib/i18n';
import {
  adoptSession,
  requestCode,
  revokeToken,
  verifyCode,
  type Grant,
} from '@/store/account/session';
import { CODE_LENGTH, codeSchema, emailSchema, type Intent } from '@shared/accounts/signIn';

import { useAppDispatch } from './useStore';

type Step =
  | { name: 'email' }
  | { name: 'code'; email: string; resent: boolean }
  | { name: 'upload'; grant: Grant };

interface SignIn {
  step: Step;
  busy: boolean;
  /** What is wrong with the step's field. */
  fieldError?: string;
  /** Why the step failed for another reason. */
  failure?: string;
  /** The code was right, but there is no such account. */
  unknownUser: boolean;
  sendCode(typedEmail: string): void;
  verify(typedCode: string, intent: Intent): void;
  answerUpload(upload: boolean): void;
  startOver(): void;
}

export function useSignIn(onSignedIn: () => void): SignIn {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<Step>({ name: 'email' });
  const [invalid, setInvalid] = useState<string>();
  const call = useMutation({ mutationFn: (job: () => Promise<void>) => job() });
  const errorCode = call.error instanceof ApiError ? call.error.code : null;

  function attempt(job: () => Promise<void>): void {
    setInvalid(undefined);
    if (!call.isPending) call.mutate(job);
  }

  function refuse(message: string): void {
    call.reset();
    setInvalid(message);
  }

  async function adopt(grant: Grant, upload: boolean): Promise<void> {
    await dispatch(adoptSession(grant, upload));
    onSignedIn();
  }

  const explained = errorCode === 'invalid_code' || errorCode === 'unknown_user';
  return {
    step,
    busy: call.isPending,
    fieldError: errorCode === 'invalid_code' ? t('signIn.wrongCode') : invalid,
    failure: call.error && !explained ? failureText(call.error) : undefined,
    unknownUser: errorCode === 'unknown_user',
    sendCode(typedEmail) {
      const email = emailSchema.safeParse(typedEmail).data;
      if (!email) return refuse(t('signIn.badEmail'));
      attempt(async () => {
        await dispatch(requestCode(email));
        setStep({ name: 'code', email, resent: step.name === 'code' });
      });
    },
    verify(typedCode, intent) {
      const code = codeSchema.safeParse(typedCode).data;
      if (!code) return refuse(t('signIn.badCode', { digits: CODE_LENGTH }));
      if (step.name !== 'code') return;
      attempt(async () => {
        const grant = await dispatch(verifyCode(step.email, code, intent));
        if (grant.question) setStep({ name: 'upload', grant });
        else await adopt(grant, true);
      });
    },
    answerUpload(upload) {
      if (step.name === 'upload') attempt(() => adopt(step.grant, upload));
    },
    startOver() {
      if (step.name === 'upload') void dispatch(revokeToken(step.grant.token));
      call.reset();
      setInvalid(undefined);
      setStep({ name: 'email' });
    },
  };
}
