import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { scheduleProblem } from '@domain/ride/schedule';
import { MINUTE } from '@domain/shared/time';
import { Button, showToast } from '@/components';
import { errorText } from '@/i18n/errors';
import { useNow } from '@/services/useNow';
import { useConfirmRide } from '../../hooks/useConfirmRide';
import { useDraft } from '../../stores/draft';

interface Props {
  ride: Ride;
  onBooked: (bookingId: string) => void;
  /** The ride is in the draft, and needs the rider's eye: a new price, say, or another card. */
  onReview: () => void;
}

/** Books the same trip at the same price and on the same card: now, unless its time is still far off. */
export function BookAgainButton({ ride, onBooked, onReview }: Props): ReactElement {
  const { t } = useTranslation();
  const { pickup, dropoff, serviceCode, note, paymentMethodId, quoteOre } = ride;
  const timeStands = scheduleProblem(ride.scheduledFor ?? 0, useNow(MINUTE)) === null;
  const same = {
    pickup,
    dropoff,
    serviceCode,
    note,
    scheduledFor: timeStands ? ride.scheduledFor : null,
  };
  const { confirm, busy } = useConfirmRide(
    { ...same, paymentMethodId, seenPriceOre: quoteOre },
    {
      onBooked,
      onRefused(refusal) {
        showToast(errorText(refusal), 'danger');
        if (refusal.code === 'unreachable') return;
        useDraft.setState({ ...same, pickupIsHeld: true });
        onReview();
      },
    },
  );
  return <Button label={t('retry')} icon="refresh" busy={busy} onPress={confirm} />;
}
