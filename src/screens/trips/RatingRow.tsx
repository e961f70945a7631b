import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refusalOfRating } from '../../../domain/account/rating';
import type { Booking } from '../../../domain/booking';
import { MINUTE } from '../../../domain/time';
import { ListGroup, ListRow } from '../../components';
import { useNow } from '../../services/useNow';

interface Props {
  booking: Booking;
  onRate: () => void;
}

/** The rating given, or the way to give one while that is possible. */
export function RatingRow({ booking, onRate }: Props): ReactElement | null {
  const { t } = useTranslation('trips');
  const canRate = refusalOfRating(booking, useNow(MINUTE)) === null;
  if (booking.stars === null && !canRate) return null;
  return (
    <ListGroup>
      {booking.stars === null ? (
        <ListRow icon="star-outline" title={t('rating.invite')} onPress={onRate} />
      ) : (
        <ListRow
          icon="star"
          title={t('rating.given')}
          value={t('rating.stars', { count: booking.stars })}
        />
      )}
    </ListGroup>
  );
}
