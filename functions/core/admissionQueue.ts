import pLimit from 'p-limit';

export type AdmissionQueue = <Result>(action: () => Promise<Result>) => Promise<Result>;

/**
 * Starts actions in order of arrival, `concurrency` at a time. Without it, a burst shares the instance's
 * CPU and the first call finishes as late as the last. An action that runs for over `maxSlotMs`
 * continues outside the limit, so that one that waits for a lock does not block the queue.
 */
export function createAdmissionQueue(concurrency: number, maxSlotMs: number): AdmissionQueue {
  const limit = pLimit(concurrency);

  function acquireSlot(): Promise<() => void> {
    return new Promise(
      onAcquired => void limit(() => new Promise<void>(release => onAcquired(release))),
    );
  }

  return async action => {
    const releaseSlot = await acquireSlot();
    const timer = setTimeout(releaseSlot, maxSlotMs);
    try {
      return await action();
    } finally {
      clearTimeout(timer);
      releaseSlot();
    }
  };
}
