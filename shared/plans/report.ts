import * as z from 'zod';

const REPORT_KINDS = ['mealPlan', 'workoutSplit'] as const;
const REPORT_REASONS = ['unsafe', 'restrictions', 'quality', 'other'] as const;
export const MAX_REPORT_COMMENT_LENGTH = 500;

const MAX_PLAN_DEPTH = 12;

function isNestedWithin(depth: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return depth > 0 && Object.values(value).every((inner) => isNestedWithin(depth - 1, inner));
}

export const planReportSchema = z.object({
  kind: z.enum(REPORT_KINDS),
  reason: z.enum(REPORT_REASONS),
  comment: z.string().max(MAX_REPORT_COMMENT_LENGTH).optional(),
  /** Any object, since a plan that breaks its own schema is the one most worth reporting. */
  plan: z
    .record(z.string(), z.unknown())
    .refine((plan) => isNestedWithin(MAX_PLAN_DEPTH, plan), 'Nested too deeply'),
});

export type PlanReport = z.infer<typeof planReportSchema>;
export type ReportKind = PlanReport['kind'];
export type ReportReason = PlanReport['reason'];
