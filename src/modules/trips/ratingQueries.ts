import { doc, getDocFromServer } from 'firebase/firestore';
import { ratingSchema, type Rating } from '@domain/account/rating';
import type { FirebaseClient } from '@/services/firebase';

export async function fetchRating({ db }: FirebaseClient, bookingId: string): Promise<Rating> {
  const snapshot = await getDocFromServer(doc(db, 'ratings', bookingId));
  return ratingSchema.parse(snapshot.data());
}
