import { randomUUID } from 'node:crypto';

import { ApiError } from '@/lib/api/apiError';
import { connect } from '@/lib/database/connection';
import { launch } from '@/store/launch';
import { createStore } from '@/store/store';

import { nodeSql } from './nodeSql';

const NO_SERVER = async () => {
  throw new ApiError(0, 'unreachable', 'No server');
};

/**
 * A phone with real SQLite, and with files, settings and a clock held in memory. Every call to its
 * storage or the network passes through `intercept(name, proceed)`, where a test can add a fault.
 */
export function fakeDevice({
  file = ':memory:',
  now = Date.parse('2026-06-15T10:00:00Z'),
  http = NO_SERVER,
} = {}) {
  const sql = nodeSql(file);
  const files = new Map();
  const settings = new Map();
  const keychain = new Map();
  const shared = new Map();
  const watched = (group, methods) =>
    Object.fromEntries(
      Object.entries(methods).map(([name, method]) => [
        name,
        async (...args) => device.intercept(`${group}.${name}`, () => method(...args)),
      ]),
    );

  const services = () => ({
    database: connect(async () => watched('sql', sql)),
    photos: watched('photos', {
      readPicked: (uri) => jpegOf(uri),
      write: (name, bytes) => void files.set(name, bytes),
      read: (name) => files.get(name) ?? Promise.reject(new Error('No such file')),
      uriOf: (name) => name,
      list: () => [...files.keys()],
      remove: (name) => void files.delete(name),
    }),
    keyValues: watched('keyValues', {
      getItem: (key) => settings.get(key) ?? null,
      setItem: (key, value) => void settings.set(key, value),
      getAllKeys: () => [...settings.keys()],
      multiRemove: (keys) => keys.forEach((key) => settings.delete(key)),
    }),
    tokens: watched('tokens', {
      read: () => keychain.get('token') ?? null,
      write: (token) => void keychain.set('token', token),
      remove: () => void keychain.delete('token'),
    }),
    alerts: watched('alerts', {
      scheduleRestEnd: (time) => void (device.alertAt = time),
      clear: () => void (device.alertAt = null),
    }),
    scratch: {
      ...watched('scratch', { clear: () => shared.clear() }),
      create(name) {
        const parts = [];
        return {
          append: (bytes) => parts.push(Buffer.from(bytes)),
          share: async () => void shared.set(name, Buffer.concat(parts)),
          discard: () => shared.delete(name),
        };
      },
    },
    http: async (method, url, call) =>
      device.intercept(`${method} ${url}`, () => http(method, url, call)),
    newId: randomUUID,
    now: () => device.now,
  });

  const device = {
    sql,
    files,
    settings,
    keychain,
    shared,
    now,
    store: null,
    alertAt: null,
    intercept: (name, proceed) => proceed(),
    rows: (type) =>
      sql.native.prepare('SELECT * FROM records WHERE type = ? ORDER BY id').all(type),
    /** Starts the app afresh on what the device holds. */
    async launch() {
      if (sql.native.inTransaction) sql.native.exec('ROLLBACK');
      device.store = createStore(services());
      await device.store.dispatch(launch());
      return device;
    },
    run: (thunk) => device.store.dispatch(thunk),
    state: () => device.store.getState(),
  };
  return device;
}

export function jpegOf(text) {
  return new Uint8Array([0xff, 0xd8, 0xff, 0xe0, ...Buffer.from(text.padEnd(200)), 0xff, 0xd9]);
}

export function entryDraft(weightKg, time, note = null) {
  return { weightKg, taken: { time, utcOffsetMin: 0 }, note };
}
