import { InvalidReply } from '@/lib/api/invalidReply';
import { readMealPlanSummaries, type MealPlanSummary } from '@/lib/database/mealPlans';
import { readOne } from '@/lib/database/records';
import { savedMealPlanSchema, type SavedMealPlan } from '@shared/meals/mealPlan';
import type { MealPlanRequest } from '@shared/meals/request';
import { stampAfter } from '@shared/records/stamp';
import type { Saved } from '@shared/records/types';

import { commit } from './commit';
import type { Thunk } from './store';

/** Checks a reply, and files it under what was asked rather than what the server says was asked. */
function accepted(reply: unknown, asked: MealPlanRequest, createdAt: string): SavedMealPlan {
  const { calories, restrictions, budget } = asked;
  const plan = savedMealPlanSchema.safeParse({
    ...Object(reply),
    calories,
    restrictions,
    budget,
    createdAt,
  }).data;
  const isWhole = plan?.days.every(
    ({ day, meals }, index) =>
      day === index + 1 && meals.length > 0 && meals.every(({ items }) => items.length > 0),
  );
  if (!plan || !isWhole) throw new InvalidReply();
  return plan;
}

/** Asks the server for a plan and saves it. Returns its id. */
export const generateMealPlan =
  (request: MealPlanRequest, signal: AbortSignal): Thunk<string> =>
  async (dispatch, _getState, { http, newId, now }) => {
    const reply = await http('POST', '/ai/meal-plan', { data: request, signal });
    const id = newId();
    const updatedAt = stampAfter(undefined, now());
    const data = accepted(reply, request, updatedAt);
    await dispatch(commit(() => [{ type: 'mealPlan', id, updatedAt, data }]));
    return id;
  };

const replaceMealPlan =
  (id: string, data: SavedMealPlan | null): Thunk =>
  (dispatch, _getState, { now }) =>
    dispatch(
      commit(async (_records, sql) => {
        const previous = await readOne(sql, 'mealPlan', id);
        return previous
          ? [{ type: 'mealPlan', id, updatedAt: stampAfter(previous.updatedAt, now()), data }]
          : [];
      }),
    );

export const deleteMealPlan = (id: string): Thunk => replaceMealPlan(id, null);

export const loadMealPlan =
  (id: string): Thunk<Saved<SavedMealPlan> | null> =>
  (_dispatch, _getState, { database }) =>
    database.use((sql) => readOne(sql, 'mealPlan', id));

/** One meal of a day, or without `mealIndex` the whole day. */
export interface PlanPart {
  day: number;
  mealIndex?: number;
}

export const reviseMealPlan =
  (id: string, part: PlanPart, signal: AbortSignal): Thunk =>
  async (dispatch, _getState, { http }) => {
    const plan = (await dispatch(loadMealPlan(id)))?.data;
    if (!plan) return;
    const route = `/ai/meal-plan/${part.mealIndex === undefined ? 'redo-day' : 'swap'}`;
    const reply = await http('POST', route, { data: { plan, ...part }, signal });
    await dispatch(replaceMealPlan(id, accepted(reply, plan, plan.createdAt)));
  };

export const loadMealPlanSummaries =
  (): Thunk<Saved<MealPlanSummary>[]> =>
  (_dispatch, _getState, { database }) =>
    database.use(readMealPlanSummaries);
