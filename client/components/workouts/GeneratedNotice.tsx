import type { ReactElement } from 'react';

import type { Sheet } from '@shared/records/types';

import { PlanNotes } from '../plans/PlanNotes';

/** A generated sheet keeps its disclaimer and its see-a-doctor caution, however it is edited. */
export function GeneratedNotice({ sheet }: { sheet: Sheet | undefined }): ReactElement | null {
  return sheet?.source === 'generated' ? <PlanNotes notes={{}} alarm={sheet.caution} /> : null;
}
