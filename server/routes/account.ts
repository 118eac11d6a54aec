import { Router } from 'express';

import { signedIn, tokenOf, userIdOf } from '../middleware/bearer';
import { deleteAccountByToken } from '../services/deletion/deleteAccount';
import { deleteBackup } from '../services/deletion/deleteBackup';
import type { Services } from '../services/services';

export function accountRoutes(services: Services): Router {
  return Router()
    .delete('/account', async (request, response) => {
      await deleteAccountByToken(services, tokenOf(request));
      response.sendStatus(204);
    })
    .delete('/backup', signedIn(services), async (_request, response) => {
      await deleteBackup(services, userIdOf(response));
      response.sendStatus(204);
    });
}
