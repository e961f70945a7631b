import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { rideCancellation } from '@domain/ride/cancellation';
import { SECOND } from '@domain/shared/time';
import { useFormat } from '@/i18n/format';
import { CancelBookingSheet } from '@/modules/booking';
import { useNow } from '@/services/useNow';
import { driverPosition } from '../../stores/driverPosition';

interface Props {
  ride: Ride;
  onClose: () => void;
}

/** `CancelBookingSheet` with a ride's terms. Mount it to open it. */
export function CancelRideSheet({ ride, onClose }: Props): ReactElement {
  const { t } = useTranslation('ride');
  const format = useFormat();
  const terms = rideCancellation(ride, driverPosition(ride.id)?.at ?? null, useNow(SECOND));

  function getMessage(feeOre: number): string {
    const ground = terms.allowed && feeOre === 0 ? terms.ground : 'driver_committed';
    return t(`cancel.${ground}`, { fee: format.money(feeOre) });
  }

  return (
    <CancelBookingSheet
      booking={ride}
      feeOre={terms.allowed ? terms.feeOre : null}
      getMessage={getMessage}
      onClose={onClose}
    />
  );
}
