import { refusalOfEdit, type FavouriteEdit } from '@domain/account/favourites';
import { CommandError } from '@domain/errors';
import { placeSchema, type Place } from '@domain/account/user';
import { requireUser, userRef } from '../users/users';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { transact } from '../core/transact';

export async function editFavourite(
  services: Services,
  { uid }: Caller,
  edit: FavouriteEdit,
): Promise<null> {
  if (edit.action === 'add' && !services.geo().inNorway(edit)) {
    throw new CommandError('outside_service_area');
  }

  await transact(services, async context => {
    const { db, tx, now } = context;
    await requireUser(context, uid);
    const collection = userRef(db, uid).collection('places');
    const places = (await tx.get(collection)).docs.map(document =>
      placeSchema.parse(document.data()),
    );
    const refusal = refusalOfEdit(places, edit);
    if (refusal) throw new CommandError(refusal);

    const ref = collection.doc(edit.id);
    if (edit.action === 'delete') {
      tx.delete(ref);
    } else if (edit.action === 'rename') {
      tx.update(ref, { label: edit.label });
    } else if (!places.some(place => place.id === edit.id)) {
      const { action, ...favourite } = edit;
      tx.create(ref, { ...favourite, userId: uid, createdAt: now } satisfies Place);
    }
  });
  return null;
}
