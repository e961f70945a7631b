import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasEnded, type Ride } from '@domain/booking/booking';
import { MINUTE } from '@domain/shared/time';
import { ListGroup, ListRow } from '@/components';
import { useFormat } from '@/i18n/format';
import { PaymentNotice } from '@/modules/payment';
import { useNow } from '@/services/useNow';
import { useBookings } from '@/modules/booking';
import { useStatusTitle } from '../../hooks/useStatusTitle';
import { useStopLabel } from '../../hooks/useStopLabel';

const RIDES_SHOWN = 2;

/** Payments that wait on the rider, and their next rides. */
export function OpenRides({ onOpen }: { onOpen: (ride: Ride) => void }): ReactElement {
  const { t } = useTranslation('ride');
  const format = useFormat();
  const getStopLabel = useStopLabel();
  const getStatusTitle = useStatusTitle();
  const now = useNow(MINUTE);
  const bookings = Object.values(useBookings(state => state.byId));
  const rides = bookings
    .filter((booking): booking is Ride => booking.kind === 'ride' && !hasEnded(booking))
    .sort((a, b) => (a.scheduledFor ?? 0) - (b.scheduledFor ?? 0))
    .slice(0, RIDES_SHOWN);

  return (
    <>
      {bookings.map(booking => (
        <PaymentNotice key={booking.id} booking={booking} />
      ))}
      {rides.length > 0 && (
        <ListGroup>
          {rides.map(ride => {
            const at = ride.state === 'scheduled' ? ride.scheduledFor : null;
            return (
              <ListRow
                key={ride.id}
                icon={at ? 'calendar-outline' : 'navigate-outline'}
                title={at ? format.dayTime(at, now) : t('home.underWay')}
                detail={t('to', { place: getStopLabel(ride.dropoff) })}
                description={getStatusTitle(ride)}
                onPress={() => onOpen(ride)}
              />
            );
          })}
        </ListGroup>
      )}
    </>
  );
}
