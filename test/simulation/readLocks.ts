import { setTimeout } from 'node:timers/promises';
import { DocumentReference, type Transaction } from 'firebase-admin/firestore';

/** Two transactions can wait for each other. After this long, the emulator resolves it. */
const DEADLOCK_TIMEOUT_MS = 2000;

/**
 * Makes transactions that read the same document take turns. The emulator reaches the same order
 * by letting them deadlock and retry, which holds up the whole day for three seconds each time.
 */
export class ReadLocks {
  private readonly lastInLine = new Map<string, Promise<void>>();

  /** Has each read of `tx` wait for its documents. Returns the function that gives them up. */
  guard(tx: Transaction): () => void {
    let release!: () => void;
    const released = new Promise<void>(resolve => (release = resolve));
    const held = new Set<string>();

    for (const method of ['get', 'getAll'] as const) {
      const read = tx[method].bind(tx);
      tx[method] = async (...targets: unknown[]) => {
        const ahead: (Promise<void> | undefined)[] = [];
        for (const target of targets) {
          // In the emulator a query locks its whole collection, so queries take turns as well.
          const path = target instanceof DocumentReference ? target.path : 'any query';
          if (held.has(path)) continue;
          held.add(path);
          ahead.push(this.lastInLine.get(path));
          this.lastInLine.set(path, released);
        }
        await Promise.race([
          Promise.all(ahead),
          setTimeout(DEADLOCK_TIMEOUT_MS, null, { ref: false }),
        ]);
        return read(...targets);
      };
    }
    return release;
  }
}
