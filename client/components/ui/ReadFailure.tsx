import type { ReactElement } from 'react';

import { t } from '@/lib/i18n';

import { Banner } from './Banner';

/** Shows when a read has failed, so that it never passes for an empty list. */
export function ReadFailure({
  of,
}: {
  of: { isError: boolean; refetch(): unknown };
}): ReactElement | null {
  if (!of.isError) return null;
  const action = { label: t('common.tryAgain'), onPress: () => void of.refetch() };
  return <Banner tone="error" text={t('common.readFailed')} action={action} />;
}
