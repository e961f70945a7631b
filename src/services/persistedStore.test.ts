import { beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createPersistedStore } from './persistedStore';

const device = vi.hoisted(() => new Map());
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async key => device.get(key) ?? null,
    setItem: async (key, value) => void device.set(key, value),
  },
}));

function createStore(migrate?) {
  const schema = z.object({ names: z.array(z.string()) });
  return createPersistedStore('places', { version: 2, schema, migrate }, { names: [] });
}

async function openStored(version, state, migrate?) {
  device.set('kari/places', JSON.stringify({ version, state }));
  const store = createStore(migrate);
  await store.open('kari/');
  return store;
}

beforeEach(() => device.clear());

test('a change is there after a restart', async () => {
  const store = await openStored(2, { names: [] });
  store.setState({ names: ['Flåm'] });

  const restarted = createStore();
  await restarted.open('kari/');

  expect(restarted.getState()).toEqual({ names: ['Flåm'] });
});

test.each([1, 3])('state of version %i is kept without a migration', async version => {
  const store = await openStored(version, { names: ['Flåm'] });
  expect(store.getState()).toEqual({ names: ['Flåm'] });
});

test('state of an older version is migrated', async () => {
  const store = await openStored(1, { name: 'Flåm' }, ({ name }) => ({ names: [name] }));
  expect(store.getState()).toEqual({ names: ['Flåm'] });
});

test('closing empties the store and leaves the device as it was', async () => {
  const store = await openStored(2, { names: ['Flåm'] });

  store.close();

  expect(store.getState()).toEqual({ names: [] });
  expect(JSON.parse(device.get('kari/places')).state).toEqual({ names: ['Flåm'] });
});
