import { Router } from 'express';

import { type MealPlan, redoDayRequestSchema, swapMealRequestSchema } from '@shared/meals/mealPlan';
import { mealPlanRequestSchema } from '@shared/meals/request';
import { planReportSchema } from '@shared/plans/report';
import { splitRequestSchema } from '@shared/splits/request';

import { dailyQuota, disconnection, withSeed } from '../middleware/generation';
import { checked, jsonBody } from '../middleware/input';
import { type MealPlanResult, planMeals, redoDay, swapMeal } from '../services/mealPlans';
import { saveReport } from '../services/planReports';
import { Refusal } from '../services/refusal';
import type { Services } from '../services/services';
import { planSplit } from '../services/splits';

function planOf(result: MealPlanResult): MealPlan {
  if (!result.ok) throw new Refusal('no_plan', result.message);
  return result.plan;
}

export function aiRoutes(services: Services): Router {
  const newPlans = dailyQuota(services, 'new plans', 60);
  const revisions = dailyQuota(services, 'plan revisions', 600);
  const reports = dailyQuota(services, 'plan reports', 10);
  const planBody = jsonBody('160kb');

  return Router()
    .post('/meal-plan', newPlans, jsonBody(), async (request, response) => {
      const answers = withSeed(checked(mealPlanRequestSchema, request.body));
      response.json(planOf(await planMeals(answers, services.engine, disconnection(response))));
    })
    .post('/meal-plan/swap', revisions, planBody, (request, response) => {
      response.json(planOf(swapMeal(withSeed(checked(swapMealRequestSchema, request.body)))));
    })
    .post('/meal-plan/redo-day', revisions, planBody, (request, response) => {
      response.json(planOf(redoDay(withSeed(checked(redoDayRequestSchema, request.body)))));
    })
    .post('/workout-split', newPlans, jsonBody(), async (request, response) => {
      const answers = withSeed(checked(splitRequestSchema, request.body));
      const result = await planSplit(answers, services.engine, disconnection(response));
      if (!result.ok) throw new Refusal('no_plan', result.message);
      response.json(result.split);
    })
    .post('/reports', reports, planBody, async (request, response) => {
      await saveReport(services, checked(planReportSchema, request.body));
      response.sendStatus(204);
    });
}
