import { useTranslation } from 'react-i18next';
import type { RentalCode } from '@domain/booking/fleet';
import { freeDuring } from '@domain/rental/availability';
import { periodProblem, spanOf, type Period } from '@domain/rental/period';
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
  const closed = periodProblem(period, station.openingHours, now) !== null;
  const fleet = useFleet(closed ? undefined : station.id, serviceCode, dayOf(period.start));
  if (closed) return { label: t('station.closed'), status: 'warning' };
  if (!fleet.data) return fleet.isFetching ? { label: t('station.counting') } : undefined;
  const free = freeDuring(fleet.data, spanOf(period)).length;
  return {
    label: t('station.free', { free, all: fleet.data.length }),
    status: free > 0 ? 'success' : 'warning',
  };
}
