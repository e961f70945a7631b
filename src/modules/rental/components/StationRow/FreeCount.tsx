import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RentalCode } from '../../../../../domain/fleet';
import { freeDuring } from '../../../../../domain/rental/availability';
import { periodProblem, spanOf, type Period } from '../../../../../domain/rental/period';
import type { Station } from '../../../../../domain/rental/station';
import { dayOf } from '../../../../../domain/time';
import { Badge } from '../../../../components';
import { useFleet } from '../../hooks/useFleet';

export interface Wanted {
  serviceCode: RentalCode;
  period: Period;
  now: number;
}

/** How many of a station's vehicles are free for the period. */
export function FreeCount({
  station,
  serviceCode,
  period,
  now,
}: Wanted & { station: Station }): ReactElement | null {
  const { t } = useTranslation('rental');
  const closed = periodProblem(period, station.openingHours, now) !== null;
  const fleet = useFleet(closed ? undefined : station.id, serviceCode, dayOf(period.start));
  if (closed) return <Badge label={t('station.closed')} status="warning" />;
  if (!fleet.data) return fleet.isFetching ? <Badge label={t('station.counting')} /> : null;
  const free = freeDuring(fleet.data, spanOf(period)).length;
  return (
    <Badge
      label={t('station.free', { free, all: fleet.data.length })}
      status={free > 0 ? 'success' : 'warning'}
    />
  );
}
