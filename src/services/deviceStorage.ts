import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import type { StoreApi } from 'zustand';

/** Raise the version, and migrate on reading, when stored data would no longer fit the schema. */
export interface StoredFormat<State> {
  version: number;
  schema: z.ZodType<State>;
}

/** Fills a store from the device and writes each change back, until the returned function is called. */
export async function mirrorToDevice<State>(
  store: StoreApi<State>,
  key: string,
  { version, schema }: StoredFormat<State>,
): Promise<() => void> {
  try {
    const stored = await AsyncStorage.getItem(key);
    const envelope = z.object({ version: z.literal(version), state: schema });
    if (stored !== null) store.setState(envelope.parse(JSON.parse(stored)).state as State);
  } catch (error) {
    console.warn(`Could not read ${key} from the device.`, error);
  }
  return store.subscribe(state => {
    AsyncStorage.setItem(key, JSON.stringify({ version, state })).catch((error: unknown) =>
      console.warn(`Could not write ${key} to the device.`, error),
    );
  });
}

export async function removeFromDevice(matches: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(matches);
  await Promise.all(keys.map(key => AsyncStorage.removeItem(key)));
}
