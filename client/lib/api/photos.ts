import type { Bytes } from '../services';
import { hasStatus } from './apiError';
import type { Http } from './http';

const TRANSFER_TIMEOUT_MS = 120_000;

/** A signed URL can expire on a slow connection, so it is asked for once more. */
function withFreshUrl<Result>(transfer: () => Promise<Result>): Promise<Result> {
  return transfer().catch((error: unknown) => {
    if (hasStatus(error, 403)) return transfer();
    throw error;
  });
}

/** Returns the photo's key. The signature authorises the transfer, so no token goes with it. */
export function uploadPhoto(http: Http, token: string, bytes: Bytes): Promise<string> {
  return withFreshUrl(async () => {
    const { key, url } = await http<{ key: string; url: string }>('POST', '/photos/upload-url', {
      token,
      data: {},
    });
    await http('PUT', url, {
      data: bytes.slice().buffer,
      headers: { 'Content-Type': 'image/jpeg' },
      timeout: TRANSFER_TIMEOUT_MS,
    });
    return key;
  });
}

export function downloadPhoto(http: Http, token: string, key: string): Promise<Bytes> {
  return withFreshUrl(async () => {
    const path = `/photos/${encodeURIComponent(key)}/url`;
    const { url } = await http<{ url: string }>('GET', path, { token });
    const options = { responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS } as const;
    return new Uint8Array(await http<ArrayBuffer>('GET', url, options));
  });
}
