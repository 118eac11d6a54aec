import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';
import * as z from 'zod';

import { timeOrderedId } from './recordId';

it('makes distinct UUIDs of version 7 that sort by time', () => {
  const times = [0, 255, 256, Date.parse('2026-06-15'), Date.parse('2199-01-01')];
  const ids = times.map((time) => timeOrderedId(time, randomUUID()));
  expect(z.array(z.uuidv7()).parse(ids)).toEqual([...ids].sort());
  expect(timeOrderedId(1, randomUUID())).not.toBe(timeOrderedId(1, randomUUID()));
});
