import { useTranslation } from 'react-i18next';
import type { RentalCode } from '@domain/booking/fleet';
import { countAvailable, groupIdentical } from '@domain/rental/availability';
import { spanOf, validatePeriod, type Period } from '@domain/rental/period';
import type { Station } from '@domain/rental/station';
import { dayOf } from '@domain/shared/time';
import type { BadgeProps } from '@/components';
import { useFleet } from './useFleet';

export interface AvailabilityQuery {
  serviceCode: RentalCode;
  period: Period;
  now: number;
}

/** How many of a station's vehicles are free for the period. */
export function useAvailabilityBadge({
  station,
  serviceCode,
  period,
  now,
}: AvailabilityQuery & { station: Station }): BadgeProps | undefined {
  const { t } = useTranslation('rental');
  const closed = validatePeriod(period, station, now) !== null;
  const fleet = useFleet(closed ? undefined : station.id, serviceCode, dayOf(period.start));
  if (closed) return { label: t('station.closed'), status: 'warning' };
  if (!fleet.data) return fleet.isFetching ? { label: t('station.counting') } : undefined;
  const free = groupIdentical(fleet.data).reduce(
    (sum, { vehicles }) => sum + countAvailable(vehicles, spanOf(period)),
    0,
  );
  return {
    label: t('station.free', { free, all: fleet.data.length }),
    status: free > 0 ? 'success' : 'warning',
  };
}
