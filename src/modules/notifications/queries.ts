import { collection, deleteDoc, doc, orderBy, query } from 'firebase/firestore';
import { noticeSchema, type Notice } from '@domain/account/notice';
import type { FirebaseClient } from '@/services/firebase';
import { listenToQuery, type Listener, type Unsubscribe } from '@/services/listen';

export function listenToNotices(
  { db }: FirebaseClient,
  uid: string,
  listener: Listener<Notice[]>,
): Unsubscribe {
  const waiting = query(collection(db, 'users', uid, 'notices'), orderBy('createdAt'));
  return listenToQuery(waiting, noticeSchema, listener);
}

export function deleteNotice({ db }: FirebaseClient, uid: string, id: string): Promise<void> {
  return deleteDoc(doc(db, 'users', uid, 'notices', id));
}
