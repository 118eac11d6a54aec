import type { PlanReport } from '@shared/plans/report';

import type { Thunk } from './store';

/** Sent without the token, so that it is linked to nobody. */
export const reportPlan =
  (report: PlanReport): Thunk =>
  (_dispatch, _getState, { http }) =>
    http('POST', '/ai/reports', { data: report });
