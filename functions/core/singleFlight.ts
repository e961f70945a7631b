import type { Firestore } from 'firebase-admin/firestore';

export type SingleFlight<Result> = (
  db: Firestore,
  key: string,
  read: () => Promise<Result>,
) => Promise<Result>;

/** Concurrent calls with the same `db` and `key` share one `read`. No settled result is cached. */
export function createSingleFlight<Result>(): SingleFlight<Result> {
  const pendingReadsByDb = new WeakMap<Firestore, Map<string, Promise<Result>>>();
  return (db, key, read) => {
    const pendingReads = pendingReadsByDb.get(db) ?? new Map<string, Promise<Result>>();
    const result = pendingReads.get(key) ?? read().finally(() => pendingReads.delete(key));
    pendingReadsByDb.set(db, pendingReads.set(key, result));
    return result;
  };
}
