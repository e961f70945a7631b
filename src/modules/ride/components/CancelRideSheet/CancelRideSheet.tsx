import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { rideCancellation } from '@domain/ride/cancellation';
import { SECOND } from '@domain/shared/time';
import { ConfirmSheet, showToast } from '@/components';
import { useFormat } from '@/i18n/format';
import { errorText, refusalText } from '@/i18n/errors';
import { useCommand } from '@/services/useCommand';
import { useNow } from '@/services/useNow';
import { driverPosition } from '../../stores/driverPosition';

/** Shows the fee before anything is cancelled. Mount it to open it. */
export function CancelRideSheet({
  ride,
  onClose,
}: {
  ride: Ride;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('ride');
  const format = useFormat();
  const terms = rideCancellation(ride, driverPosition(ride.id)?.at ?? null, useNow(SECOND));
  const cancel = useCommand('cancelRide', {
    onSuccess() {
      showToast(t('cancel.done'));
      onClose();
    },
  });
  // The server has the last word: it refuses to charge more than was shown, and names its fee.
  const feeOre = cancel.error?.amountOre ?? (terms.allowed ? terms.feeOre : 0);
  const fee = format.money(feeOre);
  const ground = terms.allowed && (feeOre > 0 ? 'driver_committed' : terms.ground);

  return (
    <ConfirmSheet
      visible
      danger
      title={t('cancel.title')}
      message={ground ? t(`cancel.${ground}`, { fee }) : refusalText('wrong_state')}
      confirmLabel={feeOre > 0 ? t('cancel.withFee', { fee }) : t('cancel.free')}
      cancelLabel={t('cancel.keep')}
      disabled={!terms.allowed}
      busy={cancel.isPending}
      error={cancel.error ? errorText(cancel.error) : undefined}
      onConfirm={() => cancel.mutate({ bookingId: ride.id, seenFeeOre: feeOre })}
      onClose={onClose}
    />
  );
}
