import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Itinerary as Waypoints } from '@domain/ride/stops';
import { formatStopLabel, type Stop } from '@domain/shared/places';
import { StopsTimeline } from '@/components';

interface Props {
  trip: Waypoints;
  passedStopCount?: number;
  pickupDetail?: string;
  destinationDetail?: string;
}

export function Itinerary({
  trip: { pickup, stops, dropoff },
  passedStopCount = 0,
  pickupDetail,
  destinationDetail,
}: Props): ReactElement {
  const { t } = useTranslation('driver');

  function describeWaypoint({ placedByHand }: Stop, detail: string | undefined): string {
    return [detail, placedByHand && t('job.placedByHand')].filter(Boolean).join(' · ');
  }

  return (
    <StopsTimeline
      pickup={pickup.label}
      pickupDetail={describeWaypoint(pickup, pickupDetail)}
      stops={stops.map((stop, index) => ({
        name: formatStopLabel(stop, pickup),
        detail: describeWaypoint(stop, index < passedStopCount ? t('job.passed') : undefined),
      }))}
      destination={formatStopLabel(dropoff, pickup)}
      destinationDetail={describeWaypoint(dropoff, destinationDetail)}
    />
  );
}
