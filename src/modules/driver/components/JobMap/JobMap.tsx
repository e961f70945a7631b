import { useMemo, type ReactElement } from 'react';
import type { Ride } from '@domain/booking/booking';
import { listLegs } from '@domain/ride/stops';
import { decodePath } from '@domain/shared/geometry';
import { TripMap } from '@/map/TripMap';
import type { MapInsets, MapRoute } from '@/map/types';
import { useTripMarkers } from '../../hooks/useTripMarkers';
import { getNextStepName } from '../../job/steps';

interface Props {
  job: Ride;
  insets: MapInsets;
  controls: boolean;
}

/** The way to the pickup, and from there the leg to the next stop or the destination. */
function getCurrentRoute(job: Ride): MapRoute {
  const { approach, passedStopCount, estimated } = job;
  if (approach && getNextStepName(job) === 'markArrived') {
    return { path: decodePath(approach.path), estimated: approach.estimated };
  }
  return { path: listLegs(job)[passedStopCount]?.path ?? [], estimated };
}

export function JobMap({ job, insets, controls }: Props): ReactElement {
  const route = useMemo(() => getCurrentRoute(job), [job]);
  const { markers, vehicle } = useTripMarkers(job);

  return (
    <TripMap
      focus={route.path.length > 0 ? route.path : [job.pickup]}
      insets={insets}
      controls={controls}
      route={route}
      markers={getNextStepName(job) === 'markArrived' ? markers.slice(0, 1) : markers}
      vehicle={vehicle}
    />
  );
}
