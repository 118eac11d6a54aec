import type { ReactElement } from 'react';

import type { Generation } from '@/hooks/useGeneration';
import { t } from '@/lib/i18n';

import { Banner } from '../ui/Banner';

/** Why generating is not possible now, or why it just failed. */
export function GenerationNotice({ of }: { of: Generation }): ReactElement | null {
  if (!of.online) return <Banner icon="wifi-off" text={t('plan.offline')} />;
  return of.failure ? <Banner tone="error" text={of.failure} /> : null;
}
