import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasEnded } from '@domain/booking/booking';
import { bookedName } from '@domain/rental/names';
import { Card, ListRow } from '@/components';
import { useBookings } from '@/modules/booking';
import { useRentalWords } from '../../hooks/useRentalWords';

interface Props {
  now: number;
  onOpen: (bookingId: string) => void;
}

/** The rider's current or next rental, so that its code and its clock are one tap away. */
export function NextRental({ now, onOpen }: Props): ReactElement | null {
  const { t } = useTranslation('rental');
  const words = useRentalWords();
  const rental = useBookings(({ byId }) =>
    Object.values(byId)
      .filter(booking => booking.kind === 'rental')
      .sort((a, b) => a.scheduledFor - b.scheduledFor)
      .find(booking => !hasEnded(booking)),
  );
  if (!rental) return null;
  return (
    <Card flush variant="tinted">
      <ListRow
        icon="key-outline"
        title={t('yours', { name: bookedName(rental.vehicle) })}
        detail={words.period({ start: rental.scheduledFor, hours: rental.rentalHours }, now)}
        onPress={() => onOpen(rental.id)}
      />
    </Card>
  );
}
