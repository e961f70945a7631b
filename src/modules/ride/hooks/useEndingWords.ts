import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { useFormat } from '@/i18n/format';
import { crewOf } from '../crew';

const EXPLAINED = [
  'rider_absent',
  'vehicle_problem',
  'conditions',
  'card_failed',
  'driver_silent',
  'operator',
] as const;

/** Why a ride did not take place, and what it cost. */
export function useEndingWords(ride: Ride): { title: string; message: string } {
  const { t } = useTranslation('ride');
  const format = useFormat();
  const reason = EXPLAINED.find(each => each === ride.cancelReason);
  const cost = ride.finalOre
    ? t('ending.fee', { fee: format.money(ride.finalOre) })
    : t('ending.free');
  return {
    title: ride.state === 'no_driver' ? t(`${crewOf(ride)}.no_driver`) : t('ending.cancelled'),
    message: reason ? `${t(`ending.${reason}`)} ${cost}` : cost,
  };
}
