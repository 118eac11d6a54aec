import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { migrate } from '@/lib/database/migrations';
import { writeChanges, type Change } from '@/lib/database/records';
import { nodeSql } from '@/testing/nodeSql';
import { dateOfDay, dayAt, MS_PER_DAY } from '@shared/days';
import type { Goal, Profile } from '@shared/records/types';

const PART_BYTES = 8_000_000;

export interface Seed {
  now: number;
  /** Any other records. */
  records?: Change[];
  profile?: Partial<Profile>;
  /** Days from now, kg and a note. */
  entries?: [number, number, string?][];
  /** `start` and `due` are days from now. */
  goals?: (Partial<Goal> & Pick<Goal, 'startKg' | 'targetKg'> & { start: number; due: number })[];
}

export function seedRecords({ now, profile, entries = [], goals = [] }: Seed): Change[] {
  const at = (days: number): string => new Date(now + days * MS_PER_DAY - 60_000).toISOString();
  const date = (days: number): string => dateOfDay(dayAt(now, 0) + days);
  const stamp = (): { id: string; updatedAt: string } => ({ id: randomUUID(), updatedAt: at(0) });
  const person = { heightCm: 175, sex: null, birthYear: 1990, unit: 'kg', ...profile } as const;
  return [
    { type: 'profile', ...stamp(), data: { ...person, disclaimerAcceptedAt: at(0) } },
    ...entries.map(([days, weightKg, note = null]): Change => {
      const times = { takenAt: at(days), createdAt: at(days), utcOffsetMin: 0 };
      return {
        type: 'weightEntry',
        ...stamp(),
        data: { ...times, weightKg, note, photoRemoteKey: null },
      };
    }),
    ...goals.map(({ start, due, ...goal }): Change => {
      const dates = { startDate: date(start), targetDate: date(due) };
      return {
        type: 'goal',
        ...stamp(),
        data: { active: true, achievedAt: null, ...dates, ...goal },
      };
    }),
  ];
}

/** Builds a real database file and puts it where expo-sqlite keeps its own, then opens the app. */
export async function openSeeded(page: Page, url: string, seed: Seed): Promise<void> {
  const sql = nodeSql();
  await migrate(sql);
  await writeChanges(sql, [...seedRecords(seed), ...(seed.records ?? [])]);

  await page.goto(url);
  await page.getByRole('button').first().waitFor();
  await page.goto(`${url}/health`);
  // A long history is more than one message to the browser can carry.
  const file = sql.native.serialize();
  const parts = await page.evaluateHandle((): Blob[] => []);
  for (let start = 0; start < file.length; start += PART_BYTES) {
    await parts.evaluate(
      async (blobs, base64) => blobs.push(await (await fetch(`data:;base64,${base64}`)).blob()),
      file.toString('base64', start, start + PART_BYTES),
    );
  }
  await parts.evaluate(async (blobs) => {
    // Each file in the pool starts with a 4,096-byte header that holds its name.
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const name of pool.keys()) {
      const handle = await pool.getFileHandle(name);
      const header = await (await handle.getFile()).slice(0, 4096).arrayBuffer();
      if (!new TextDecoder().decode(header).includes('tracker.db\0')) continue;
      for (let tries = 0; tries < 100; tries++) {
        // The app's worker may take a moment to let go of the file.
        const stream = await handle.createWritable().catch(() => null);
        if (stream) return new Blob([header, ...blobs]).stream().pipeTo(stream);
        await new Promise((resolve) => setTimeout(resolve, 50));
      }
    }
    throw new Error('The database file could not be replaced');
  });
  await page.goto(url);
}

/** Weigh-ins that drift from one weight to another, with a day-to-day wobble. */
export function drifting(
  count: number,
  days: number,
  fromKg: number,
  toKg: number,
): [number, number][] {
  return Array.from({ length: count }, (_, index) => {
    const share = index / (count - 1);
    const kg =
      fromKg + (toKg - fromKg) * share + 0.35 * Math.sin(index * 2.1) * Math.cos(index * 0.7);
    return [(share - 1) * days, Math.round(kg * 10) / 10];
  });
}
