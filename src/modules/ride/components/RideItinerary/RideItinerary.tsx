import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import type { Itinerary } from '@domain/ride/stops';
import type { Stop } from '@domain/shared/places';
import { StopsTimeline } from '@/components';
import { useStopLabel } from '../../hooks/useStopLabel';

interface Props {
  ride: Itinerary & Partial<Pick<Ride, 'state' | 'passedStopCount'>>;
  pickupDetail?: string;
  destinationDetail?: string;
}

/** A ride's ends and stops, as its rider sees them. */
export function RideItinerary({ ride, pickupDetail, destinationDetail }: Props): ReactElement {
  const { t } = useTranslation('ride');
  const getStopLabel = useStopLabel();
  const passedStopCount = ride.state === 'in_progress' ? (ride.passedStopCount ?? 0) : 0;

  function getDetail({ placedByHand }: Stop, detail: string | undefined): string {
    return [detail, placedByHand && t('placedByHand')].filter(Boolean).join(' · ');
  }

  return (
    <StopsTimeline
      pickup={getStopLabel(ride.pickup)}
      pickupDetail={getDetail(ride.pickup, pickupDetail)}
      stops={ride.stops.map((stop, index) => ({
        name: getStopLabel(stop),
        detail: getDetail(stop, index < passedStopCount ? t('live.passed') : undefined),
      }))}
      destination={getStopLabel(ride.dropoff)}
      destinationDetail={getDetail(ride.dropoff, destinationDetail)}
    />
  );
}
