import type { SavedMealPlan } from '@shared/meals/mealPlan';
import type { Saved } from '@shared/records/types';

import { savedOf, type RecordRow } from './records';
import type { Sql } from './sql';

export type MealPlanSummary = Omit<SavedMealPlan, 'days'>;

/** The plans without their days, which are nearly all of their size, read from an index. Newest first. */
export async function readMealPlanSummaries(sql: Sql): Promise<Saved<MealPlanSummary>[]> {
  const rows = await sql.getAllAsync<RecordRow>(
    `SELECT id, updatedAt, json_remove(data, '$.days') AS data FROM records INDEXED BY meal_plans
     WHERE type = 'mealPlan' AND deleted = 0 ORDER BY records.data ->> 'createdAt' DESC, id DESC`,
    [],
  );
  return rows.map((row) => savedOf(row));
}
