import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { recoverState } from './recoverState';

/** State that is kept on the device. src/app/persistedStores.ts lists and opens each one. */
export interface Persisted {
  /** Loads what is stored under `keyPrefix`, and stores each change there from then on. */
  open(keyPrefix: string): Promise<void>;
  /** Stops storing, and returns to the initial state. */
  close(): void;
}

export interface StoredFormat<Schema> {
  version: number;
  schema: Schema;
  /** Converts the state of an older `version`. Not needed for a field that was only added. */
  migrate?(state: unknown, version: number): unknown;
}

const CLOSED_STORAGE: StateStorage = { getItem: () => null, setItem() {}, removeItem() {} };

function createDeviceStorage(keyPrefix: string): StateStorage {
  return {
    getItem: name => AsyncStorage.getItem(keyPrefix + name),
    removeItem: name => AsyncStorage.removeItem(keyPrefix + name),
    setItem: (name, value) =>
      AsyncStorage.setItem(keyPrefix + name, value).catch((error: unknown) =>
        console.warn(`Could not write the ${name} store.`, error),
      ),
  };
}

export function createPersistedStore<Schema extends z.ZodObject>(
  name: string,
  { version, schema, migrate }: StoredFormat<Schema>,
  initial: z.output<Schema>,
): UseBoundStore<StoreApi<z.output<Schema>>> & Persisted {
  const store = create<z.output<Schema>>()(
    persist<z.output<Schema>, [], [], unknown>(() => initial, {
      name,
      version,
      storage: createJSONStorage(() => CLOSED_STORAGE),
      skipHydration: true,
      // Without a `migrate`, zustand discards the state of any other version.
      migrate: (state, storedVersion) =>
        migrate && storedVersion < version ? migrate(state, storedVersion) : state,
      merge: stored => recoverState(schema, stored, initial),
      onRehydrateStorage: () => (_state, error) => {
        if (error) console.warn(`Could not read the ${name} store.`, error);
      },
    }),
  );

  function attachStorage(storage: StateStorage): void {
    store.persist.setOptions({ storage: createJSONStorage(() => storage) });
  }

  return Object.assign(store, {
    async open(keyPrefix: string): Promise<void> {
      attachStorage(createDeviceStorage(keyPrefix));
      await store.persist.rehydrate();
    },
    close(): void {
      attachStorage(CLOSED_STORAGE);
      store.setState(initial, true);
    },
  });
}

export async function removeFromDevice(matches: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(matches);
  await Promise.all(keys.map(key => AsyncStorage.removeItem(key)));
}
