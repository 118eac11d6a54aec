import { MINUTE } from '../durations';
import { sameHash } from '../hashing';
import { Refusal } from '../refusal';
import type { Services } from '../services';

export const URL_LIFE_MS = 5 * MINUTE;

export type PhotoMethod = 'GET' | 'PUT';

/** The query that permits one method on one photo for a short time. */
export function signedQuery(services: Services, method: PhotoMethod, key: string): string {
  const expires = String(services.now() + URL_LIFE_MS);
  return `expires=${expires}&signature=${services.keyedHash('photo URL', method, key, expires)}`;
}

export function checkSignedQuery(
  services: Services,
  method: PhotoMethod,
  key: string,
  { expires, signature }: Record<string, unknown>,
): void {
  const expected = services.keyedHash('photo URL', method, key, String(expires));
  if (sameHash(String(signature), expected) && Number(expires) > services.now()) return;
  throw invalidUrl();
}

export function invalidUrl(): Refusal {
  return new Refusal('invalid_url', 'This link is not valid, or has expired.');
}
