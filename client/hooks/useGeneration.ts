import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { ApiError } from '@/lib/api/apiError';
import { InvalidReply } from '@/lib/api/invalidReply';
import { failureText } from '@/lib/failureText';
import { t } from '@/lib/i18n';

import { useOnline } from './useOnline';

type Job = (signal: AbortSignal) => Promise<void>;

export interface Generation {
  online: boolean;
  busy: boolean;
  /** "Could not generate, try again", with the cause. */
  failure: string | null;
  start(job: Job): void;
  /** Stops a generation under way, or forgets a failure. */
  cancel(): void;
}

function causeOf(error: Error): string {
  if (error instanceof InvalidReply) return t('plan.invalidReply');
  const timedOut = error instanceof ApiError && ['ECONNABORTED', 'ETIMEDOUT'].includes(error.code);
  return timedOut ? t('plan.timedOut') : failureText(error);
}

/** One call to the server's generator at a time. Leaving the screen cancels it. */
export function useGeneration(): Generation {
  const underWay = useRef<AbortController>(null);
  const call = useMutation({ mutationFn: (run: () => Promise<void>) => run() });
  useEffect(() => () => underWay.current?.abort(), []);
  return {
    online: useOnline(),
    busy: call.isPending,
    failure: call.error && `${t('plan.failed')}. ${causeOf(call.error)}`,
    start(job) {
      underWay.current?.abort();
      const controller = (underWay.current = new AbortController());
      call.mutate(() => job(controller.signal));
    },
    cancel() {
      underWay.current?.abort();
      call.reset();
    },
  };
}
