import { doc, updateDoc } from 'firebase/firestore';
import type { ProfileEdit } from '@domain/account/profile';
import type { FirebaseClient } from '@/services/firebase';

/** Settles only once the server has answered, which offline may be never. */
export function writeProfile(
  { db }: FirebaseClient,
  uid: string,
  edit: ProfileEdit,
): Promise<void> {
  return updateDoc(doc(db, 'users', uid), edit);
}
