import { Router } from 'express';
import * as z from 'zod';

import { PUSH_MAX_RECORDS } from '@shared/records/sync';

import { signedIn, userIdOf } from '../middleware/bearer';
import { checked, jsonBody } from '../middleware/input';
import type { Services } from '../services/services';
import { pull } from '../services/sync/pull';
import { push } from '../services/sync/push';

const pushRequest = z.object({ records: z.array(z.unknown()).max(PUSH_MAX_RECORDS) });
const pullQuery = z.object({
  since: z
    .string()
    .regex(/^\d{0,15}$/, 'Must be empty, or the cursor of an earlier pull')
    .transform(Number)
    .default(0),
});

export function syncRoutes(services: Services): Router {
  return Router()
    .post('/push', signedIn(services), jsonBody('8mb'), async (request, response) => {
      const { records } = checked(pushRequest, request.body);
      response.json(await push(services, userIdOf(response), records));
    })
    .get('/pull', signedIn(services), async (request, response) => {
      const { since } = checked(pullQuery, request.query);
      response.json(await pull(services, userIdOf(response), since));
    });
}
