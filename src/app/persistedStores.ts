import { useSession, useVerificationMail } from '@/modules/auth';
import { useBookings } from '@/modules/booking';
import { useDriver, storedTracks } from '@/modules/driver';
import { useFavouriteStore } from '@/modules/favourites';
import { useHosted } from '@/modules/host';
import { useGivenTokens, useNotices } from '@/modules/notifications';
import { useCards } from '@/modules/payment';
import { usePickupCodes } from '@/modules/rental';
import { useLastSeen, useRecentPlaces } from '@/modules/ride';
import { useRecentTrips } from '@/modules/trips';
import { useOutbox } from '@/services/outbox';
import { removeFromDevice, type Persisted } from '@/services/persistedStore';
import { usePreferences } from '@/services/preferences';
import { storedClockOffset } from '@/services/storedClockOffset';

const DEVICE_PREFIX = 'fjordvei/';
const USERS_PREFIX = 'fjordvei/users/';

/** These outlast a sign-out. */
const DEVICE_STORES: Persisted[] = [usePreferences, useGivenTokens, storedClockOffset];

const USER_STORES: Persisted[] = [
  useSession,
  useVerificationMail,
  useCards,
  useFavouriteStore,
  useNotices,
  useBookings,
  useRecentTrips,
  useRecentPlaces,
  useLastSeen,
  usePickupCodes,
  useHosted,
  useDriver,
  storedTracks,
];

export async function openDeviceStores(): Promise<void> {
  await Promise.all(DEVICE_STORES.map(store => store.open(DEVICE_PREFIX)));
}

/** Empties the stores in memory, and leaves their data on the device. */
export function closeUserStores(): void {
  for (const store of [useOutbox, ...USER_STORES]) store.close();
}

/** Opens the stores of `uid`, and deletes every other user's from the device. */
export async function switchUserStores(uid: string | null): Promise<void> {
  const keyPrefix = `${USERS_PREFIX}${uid}/`;
  closeUserStores();
  await removeFromDevice(key => key.startsWith(USERS_PREFIX) && !key.startsWith(keyPrefix));
  if (!uid) return;
  // The outbox opens first, because a store's migration can add commands to it.
  await useOutbox.open(keyPrefix);
  await Promise.all(USER_STORES.map(store => store.open(keyPrefix)));
}
