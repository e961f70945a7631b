import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { getCrewRole } from '../crew';

const STATES_WITH_DRIVER = ['accepted', 'driver_arriving', 'arrived', 'in_progress'] as const;

/** Returns a function that says in a line how an open ride stands. */
export function useStatusTitle(): (ride: Ride) => string {
  const { t } = useTranslation('ride');
  return ride => {
    const crew = getCrewRole(ride);
    if (ride.state === 'scheduled') {
      const name = ride.reservation?.driver.name;
      return name ? t('reservation.title', { name }) : t(`${crew}.notReserved`);
    }
    const state = STATES_WITH_DRIVER.find(candidate => candidate === ride.state);
    return t(`${crew}.${state ?? (ride.replacesBookingId ? 'replacing' : 'searching')}`);
  };
}
