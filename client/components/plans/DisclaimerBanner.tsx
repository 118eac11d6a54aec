import type { ReactElement } from 'react';

import { AI_DISCLAIMER } from '@shared/plans/disclaimer';

import { Banner } from '../ui/Banner';

/** On everything generated. It is the app's own text, whatever a reply says, and can't be closed. */
export function DisclaimerBanner(): ReactElement {
  return <Banner icon="shield" text={AI_DISCLAIMER} />;
}
