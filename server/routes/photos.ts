import express, { type Request, type RequestHandler, Router } from 'express';

import { signedIn, userIdOf } from '../middleware/bearer';
import {
  checkOwnPhoto,
  PHOTO_MAX_BYTES,
  readPhoto,
  reservePhotoKey,
  savePhoto,
} from '../services/photos/photos';
import { checkSignedQuery, type PhotoMethod, signedQuery } from '../services/photos/signedUrls';
import { Refusal } from '../services/refusal';
import type { Services } from '../services/services';

const JPEG = 'image/jpeg';

const keyOf = (request: Request): string => String(request.params.key);

export function photoRoutes(services: Services): Router {
  function signedUrl(request: Request, method: PhotoMethod, key: string): string {
    const base = services.settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
    return `${base}${request.baseUrl}/${key}?${signedQuery(services, method, key)}`;
  }

  function signedFor(method: PhotoMethod): RequestHandler {
    return (request, _response, next) => {
      checkSignedQuery(services, method, keyOf(request), request.query);
      next();
    };
  }

  const jpegBody = express.raw({ type: JPEG, limit: PHOTO_MAX_BYTES, inflate: false });

  return Router()
    .post('/upload-url', signedIn(services), async (request, response) => {
      const key = await reservePhotoKey(services, userIdOf(response));
      response.json({ key, url: signedUrl(request, 'PUT', key) });
    })
    .get('/:key/url', signedIn(services), async (request, response) => {
      await checkOwnPhoto(services, userIdOf(response), keyOf(request));
      response.json({ url: signedUrl(request, 'GET', keyOf(request)) });
    })
    .put('/:key', signedFor('PUT'), jpegBody, async (request, response) => {
      if (!Buffer.isBuffer(request.body)) {
        throw new Refusal('unsupported_type', `Content-Type: Must be ${JPEG}, with a body`);
      }
      await savePhoto(services, keyOf(request), request.body);
      response.status(200).end();
    })
    .get('/:key', signedFor('GET'), async (request, response) => {
      const photo = await readPhoto(services, keyOf(request));
      response.type(JPEG).send(photo);
    });
}
