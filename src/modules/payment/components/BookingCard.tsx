import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCard } from '@domain/account/card';
import type { Booking } from '@domain/booking/booking';
import { LabelValue } from '@/components';
import { useCards } from '../store';

/** Names the card of a booking that costs something. */
export function BookingCard({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation('payment');
  // A booking of format version 1 has only the card's id.
  const savedCard = useCards(({ cards }) =>
    cards?.find(({ id }) => id === booking.paymentMethodId),
  );
  const card = booking.card ?? savedCard;
  if (!card || booking.finalOre === 0) return null;
  const isPaid = booking.paymentStatus === 'paid' && booking.card !== null;
  return <LabelValue label={t(isPaid ? 'paidWith' : 'card')} value={formatCard(card)} />;
}
