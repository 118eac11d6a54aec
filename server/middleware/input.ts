import express, { type Request, type RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import type * as z from 'zod';

import { Refusal } from '../services/refusal';

export function jsonBody(limit = '4kb'): RequestHandler {
  return express.json({ limit });
}

/** Refuses with `invalid_request`, naming the first field that is wrong. */
export function checked<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new Refusal('invalid_request', `${issue?.path.join('.') || 'body'}: ${issue?.message}`);
}

/** The subject of quotas by IP. One IPv6 subscriber holds a whole /64, so that counts as one. */
export function ipOf({ ip = '' }: Pick<Request, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
