import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { mirrorToDevice, removeFromDevice, type StoredFormat } from './deviceStorage';

const PREFIX = 'fjordvei/users/';

const openers: ((uid: string) => Promise<() => void>)[] = [];
let closers: (() => void)[] = [];

/** A store of plain data, kept on the device for the signed-in user. Call it at a module's top level. */
export function createUserStore<State extends object>(
  name: string,
  format: StoredFormat<State>,
  initial: NoInfer<State>,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initial);
  openers.push(async uid => {
    store.setState(initial, true);
    const stopMirroring = await mirrorToDevice(store, `${PREFIX}${uid}/${name}`, format);
    return () => {
      stopMirroring();
      store.setState(initial, true);
    };
  });
  return store;
}

/** Loads this user's stores and wipes everyone else's from the device. */
export async function switchUserStores(uid: string | null): Promise<void> {
  closers.splice(0).forEach(close => close());
  await removeFromDevice(key => key.startsWith(PREFIX) && !key.startsWith(`${PREFIX}${uid}/`));
  if (uid) closers = await Promise.all(openers.map(open => open(uid)));
}
