import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rental } from '@domain/booking/booking';
import { rentalCancelFeeOre } from '@domain/rental/terms';
import { Button, ConfirmSheet } from '@/components';
import { useFormat } from '@/i18n/format';
import { errorText } from '@/i18n/errors';
import { serverNow } from '@/services/serverClock';
import { useRentalCommand } from '../../hooks/useRentalCommand';

export function CancelRental({ rental }: { rental: Rental }): ReactElement {
  const { t } = useTranslation('rental');
  const format = useFormat();
  const [asking, setAsking] = useState(false);
  // Fixed when the sheet opens, so that the button cannot gain a fee under the rider's thumb.
  const [seenFeeOre, setSeenFeeOre] = useState(0);
  const cancel = useRentalCommand('cancelRental', {
    onError: ({ code, amountOre = 0 }) => code === 'fee_changed' && setSeenFeeOre(amountOre),
  });
  const fee = format.money(seenFeeOre);

  function ask(): void {
    cancel.reset();
    setSeenFeeOre(rentalCancelFeeOre(rental, serverNow()));
    setAsking(true);
  }

  return (
    <>
      <Button label={t('cancel.action')} variant="danger" onPress={ask} />
      <ConfirmSheet
        danger
        visible={asking}
        title={t('cancel.title')}
        message={seenFeeOre > 0 ? t('cancel.fee', { fee }) : t('cancel.free')}
        confirmLabel={seenFeeOre > 0 ? t('cancel.confirmFee', { fee }) : t('cancel.confirmFree')}
        cancelLabel={t('cancel.keep')}
        busy={cancel.isPending || cancel.isSuccess}
        error={cancel.error ? errorText(cancel.error) : undefined}
        onConfirm={() => cancel.mutate({ bookingId: rental.id, seenFeeOre })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
