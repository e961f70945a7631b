import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rental } from '@domain/booking/booking';
import { calculateRentalCancelFeeOre } from '@domain/rental/terms';
import { SECOND } from '@domain/shared/time';
import { useFormat } from '@/i18n/format';
import { CancelBookingSheet } from '@/modules/booking';
import { useNow } from '@/services/useNow';
import { useRefreshRentals } from '../../hooks/useRentalCommand';

interface Props {
  rental: Rental;
  onClose: () => void;
}

/** The shared cancel sheet, with a rental's fee and the reason for it. */
export function CancelRental({ rental, onClose }: Props): ReactElement {
  const { t } = useTranslation('rental');
  const format = useFormat();
  const now = useNow(SECOND);
  const refreshRentals = useRefreshRentals();
  const feeKey = rental.keepsCancelFee ? 'cancel.feeKept' : 'cancel.fee';
  return (
    <CancelBookingSheet
      booking={rental}
      feeOre={calculateRentalCancelFeeOre(rental, now)}
      getMessage={feeOre =>
        feeOre > 0 ? t(feeKey, { fee: format.money(feeOre) }) : t('cancel.free')
      }
      onCancelled={() => void refreshRentals()}
      onClose={onClose}
    />
  );
}
