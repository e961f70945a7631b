import type { Firestore } from 'firebase-admin/firestore';
import { CONSOLE_COLLECTIONS, validateDocument } from '../../functions/operator/validate';

/**
 * Replaces the validation triggers, which the sample data would queue ahead of the app's calls in
 * the emulator's worker. Returns the function that stops it.
 */
export function startValidationListener(db: Firestore): () => void {
  const unsubscribers = CONSOLE_COLLECTIONS.map(collection =>
    db.collection(collection).onSnapshot(snapshot => {
      for (const { doc } of snapshot.docChanges()) {
        validateDocument({ db, log: console }, collection, doc.id).catch(console.warn);
      }
    }, console.warn),
  );
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
