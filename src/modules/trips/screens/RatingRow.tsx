import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refusalOfRating } from '@domain/account/rating';
import type { Booking } from '@domain/booking/booking';
import { MINUTE } from '@domain/shared/time';
import { ListGroup, ListRow } from '@/components';
import { useServices } from '@/services/services';
import { fetchRating } from '../ratingQueries';
import { useNow } from '@/services/useNow';

interface Props {
  booking: Booking;
  onRate: () => void;
}

/** The rating given, or the way to give one while that is possible. */
export function RatingRow({ booking, onRate }: Props): ReactElement | null {
  const { t } = useTranslation('trips');
  const { firebase } = useServices();
  const canRate = refusalOfRating(booking, useNow(MINUTE)) === null;
  const { data: rating } = useQuery({
    queryKey: ['rating', booking.id],
    queryFn: () => fetchRating(firebase, booking.id),
    enabled: booking.isRated,
    staleTime: Infinity,
  });

  if (!booking.isRated && !canRate) return null;
  return (
    <ListGroup>
      {booking.isRated ? (
        <ListRow
          icon="star"
          title={t('rating.given')}
          value={rating ? t('rating.stars', { count: rating.stars }) : t('rating.submitted')}
          detail={rating?.tags.map(tag => t(`rating.tags.${tag}`)).join(', ')}
          description={rating?.comment}
        />
      ) : (
        <ListRow icon="star-outline" title={t('rating.invite')} onPress={onRate} />
      )}
    </ListGroup>
  );
}
