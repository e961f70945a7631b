import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { RIDE_CANCEL_REASONS } from '@domain/ride/booking';
import { useFormat } from '@/i18n/format';
import { getCrewRole } from '../crew';

/** With these reasons, neither the rider nor the driver cancelled. */
const SYSTEM_REASONS = ['driver_silent', 'card_failed', 'operator'] as const;
const EXPLAINED_REASONS = [...RIDE_CANCEL_REASONS, ...SYSTEM_REASONS];

/** Who ended a ride that did not take place, why, and what it cost. */
export function useEndingWords(ride: Ride): { title: string; message: string } {
  const { t } = useTranslation('ride');
  const format = useFormat();
  const { state, cancelReason, replacement, finalOre } = ride;
  const reason = EXPLAINED_REASONS.find(candidate => candidate === cancelReason);

  function getTitle(): string {
    if (state === 'no_driver') return t(`${getCrewRole(ride)}.no_driver`);
    if (SYSTEM_REASONS.some(candidate => candidate === reason)) return t('ending.bySystem');
    if (cancelReason !== null && !reason) return t('ending.cancelled');
    return state === 'cancelled_by_rider'
      ? t('ending.byRider')
      : t(`${getCrewRole(ride)}.cancelled`);
  }

  const message = [
    reason && t(`ending.${reason}`),
    replacement?.status === 'declined' && t('ending.replacementDeclined'),
    replacement?.status === 'failed' && t('ending.replacementFailed'),
    finalOre ? t('ending.fee', { fee: format.money(finalOre) }) : t('ending.free'),
    replacement?.status === 'booked' && t('ending.replacementBooked'),
  ];
  return { title: getTitle(), message: message.filter(Boolean).join(' ') };
}
