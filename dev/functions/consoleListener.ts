import type { DocumentChangeType, Firestore } from 'firebase-admin/firestore';
import { CONSOLE_COLLECTIONS } from '../../functions/operator/validate';
import { runConsoleTriggers } from './runDueJobs';

/**
 * Runs the triggers on the operator's documents in batches. One by one, the sample data would queue
 * hundreds ahead of the app's calls in the emulator's worker. Returns the function that stops it.
 */
export function startConsoleListener(
  db: Firestore,
  changeTypes: readonly DocumentChangeType[],
): () => void {
  let isStopped = false;
  function reportFailure(error: unknown): void {
    if (!isStopped) console.warn('The console triggers did not run.', error);
  }

  const unsubscribers = CONSOLE_COLLECTIONS.map(collection =>
    db.collection(collection).onSnapshot(snapshot => {
      const changes = snapshot.docChanges().filter(({ type }) => changeTypes.includes(type));
      const ids = changes.map(({ doc }) => doc.id);
      if (ids.length > 0) runConsoleTriggers({ collection, ids }).catch(reportFailure);
    }, reportFailure),
  );
  return () => {
    isStopped = true;
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
