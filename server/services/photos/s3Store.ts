import { createHash } from 'node:crypto';

import { AwsClient } from 'aws4fetch';
import { XMLBuilder, XMLParser } from 'fast-xml-parser';

import type { Settings } from '../../settings';
import { chunksOf } from '../chunks';
import { fileNameOf, keysAmong, type PhotoStore } from './photoStore';

const TIMEOUT_MS = 20_000;

/** The parts of S3's XML replies that are used. */
interface Reply {
  Error?: { Code?: string }[];
  DeleteResult?: { Error?: { Code?: string }[] };
  ListBucketResult?: { Contents?: { Key: string }[]; NextContinuationToken?: string };
}

class S3Error extends Error {
  constructor(readonly code: string) {
    super(`The store answered ${code}`);
  }
}

const parser = new XMLParser({
  parseTagValue: false,
  isArray: (name) => name === 'Contents' || name === 'Error',
});

/**
 * Keeps photos under `prefix` in a private bucket, and throws unless it can list them. Only the
 * server talks to the bucket: a presigned URL could not check for a JPEG, nor end with its account.
 */
export async function openS3Store(settings: Settings, prefix: string): Promise<PhotoStore> {
  const client = new AwsClient({
    service: 's3',
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? '',
    retries: 2,
  });
  const objectOf = (key: string): string => `${prefix}/${fileNameOf(key)}`;

  async function call(path: string, init: RequestInit = {}): Promise<Buffer> {
    const response = await client.fetch(`${settings.S3_ENDPOINT}/${settings.S3_BUCKET}${path}`, {
      ...init,
      redirect: 'manual',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;
    throw new S3Error((parser.parse(body) as Reply).Error?.[0]?.Code ?? `HTTP ${response.status}`);
  }

  function send(method: string, path: string, type: string, body: Buffer): Promise<Buffer> {
    const checksum = createHash('md5').update(body).digest('base64');
    const headers = { 'Content-Type': type, 'Content-MD5': checksum };
    return call(path, { method, headers, body: body as Uint8Array<ArrayBuffer> });
  }

  async function list(query: Record<string, string>): Promise<Reply['ListBucketResult'] & {}> {
    const search = new URLSearchParams({ 'list-type': '2', prefix: `${prefix}/`, ...query });
    const { ListBucketResult } = parser.parse(await call(`?${search}`)) as Reply;
    if (!ListBucketResult) throw new S3Error('something other than a listing');
    return ListBucketResult;
  }

  await list({ 'max-keys': '1' });
  return {
    put: async (key, bytes) => void (await send('PUT', `/${objectOf(key)}`, 'image/jpeg', bytes)),
    get: (key) =>
      call(`/${objectOf(key)}`).catch((error: unknown) => {
        if (error instanceof S3Error && error.code === 'NoSuchKey') return null;
        throw error;
      }),
    async remove(keys) {
      for (const chunk of chunksOf(keys)) {
        const Delete = { Quiet: true, Object: chunk.map((key) => ({ Key: objectOf(key) })) };
        const body = Buffer.from(new XMLBuilder().build({ Delete }));
        const reply = parser.parse(await send('POST', '?delete', 'application/xml', body)) as Reply;
        // A batch that fails, wholly or in part, can still be answered with 200.
        const [failure] = reply.Error ?? reply.DeleteResult?.Error ?? [];
        if (failure) throw new S3Error(failure.Code ?? 'with an error');
      }
    },
    async *keyPages() {
      let token: string | undefined;
      do {
        const page = await list(token ? { 'continuation-token': token } : {});
        yield keysAmong(page.Contents?.map(({ Key }) => Key.slice(prefix.length + 1)) ?? []);
        token = page.NextContinuationToken;
      } while (token);
    },
  };
}
