import { randomUUID } from 'node:crypto';

import { connect } from '@/lib/database/connection';
import { launch } from '@/store/launch';
import { createStore } from '@/store/store';

import { nodeSql } from './nodeSql';

/** A phone with real SQLite, and with files, settings and a clock held in memory. */
export function fakeDevice({ file = ':memory:', now = Date.parse('2026-06-15T10:00:00Z') } = {}) {
  const sql = nodeSql(file);
  const files = new Map();
  const settings = new Map();
  const device = {
    sql,
    files,
    settings,
    now,
    store: null,
    rows: (type) =>
      sql.native.prepare('SELECT * FROM records WHERE type = ? ORDER BY id').all(type),
    services: () => ({
      database: connect(async () => sql),
      photos: {
        readPicked: async (uri) => new Uint8Array([0xff, 0xd8, 0xff, ...Buffer.from(uri)]),
        write: async (name, bytes) => void files.set(name, bytes),
        read: async (name) => files.get(name),
        uriOf: async (name) => `file:///photos/${name}`,
        list: async () => [...files.keys()],
        remove: async (name) => void files.delete(name),
      },
      keyValues: {
        getItem: async (key) => settings.get(key) ?? null,
        setItem: async (key, value) => void settings.set(key, value),
      },
      newId: randomUUID,
      now: () => device.now,
    }),
    /** Starts the app afresh on what the device holds. */
    async launch() {
      device.store = createStore(device.services());
      await device.store.dispatch(launch());
      return device;
    },
    run: (thunk) => device.store.dispatch(thunk),
    state: () => device.store.getState(),
  };
  return device;
}

export function entryDraft(weightKg, time, note = null) {
  return { weightKg, taken: { time, utcOffsetMin: 0 }, note };
}
