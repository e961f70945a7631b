import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import type { Booking } from '@domain/booking/booking';
import { ConfirmSheet, DOUBLE_TAP_MS, showToast } from '@/components';
import { errorText, refusalText } from '@/i18n/errors';
import { useFormat } from '@/i18n/format';
import { useCommand } from '@/services/useCommand';

interface Props {
  booking: Booking;
  /** What cancelling costs at this moment, or null when it is not possible. */
  feeOre: number | null;
  /** Why cancelling costs that much. */
  getMessage(feeOre: number): string;
  onCancelled?(): void;
  onClose(): void;
}

/** Shows the fee before anything is cancelled, and asks again if it rises. Mount it to open it. */
export function CancelBookingSheet({
  booking,
  feeOre,
  getMessage,
  onCancelled,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('booking');
  const format = useFormat();
  const [reviewedFeeOre, setReviewedFeeOre] = useState(feeOre ?? 0);
  // The server refuses to charge more than was shown, and names its fee.
  const [serverFeeOre, setServerFeeOre] = useState<number>();
  const cancel = useCommand(booking.kind === 'ride' ? 'cancelRide' : 'cancelRental', {
    onError: ({ code, amountOre }) => code === 'fee_changed' && setServerFeeOre(amountOre),
    onSuccess() {
      showToast(t(`cancel.${booking.kind}.done`));
      onCancelled?.();
      onClose();
    },
  });

  const currentFeeOre = serverFeeOre ?? feeOre ?? 0;
  const needsReview = serverFeeOre === undefined && currentFeeOre > reviewedFeeOre;
  const consentLabel =
    currentFeeOre > 0
      ? t(`cancel.${booking.kind}.withFee`, { fee: format.money(currentFeeOre) })
      : t('cancel.free');
  const label = needsReview ? t('cancel.review') : consentLabel;
  // The second half of a double tap must not agree to a fee that the first brought up.
  const [settledLabel] = useDebounce(label, DOUBLE_TAP_MS);

  function confirm(): void {
    if (needsReview) setReviewedFeeOre(currentFeeOre);
    else cancel.mutate({ bookingId: booking.id, seenFeeOre: currentFeeOre });
  }

  return (
    <ConfirmSheet
      visible
      danger={!needsReview}
      title={t(`cancel.${booking.kind}.title`)}
      message={feeOre === null ? refusalText('wrong_state') : getMessage(currentFeeOre)}
      error={
        needsReview ? t('cancel.noLongerFree') : cancel.error ? errorText(cancel.error) : undefined
      }
      confirmLabel={label}
      cancelLabel={t(`cancel.${booking.kind}.keep`)}
      disabled={feeOre === null || label !== settledLabel}
      busy={cancel.isPending}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
