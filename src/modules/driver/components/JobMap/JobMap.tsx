import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isOnWater } from '@domain/booking/fleet';
import type { Ride } from '@domain/booking/booking';
import { decodePath } from '@domain/shared/geometry';
import { TripMap } from '@/map/TripMap';
import type { MapInsets, MapMarker, MapVehicle } from '@/map/types';
import { useDriverSignals } from '../../store';

const followOwnPosition: MapVehicle['subscribe'] = listener => {
  const { position } = useDriverSignals.getState();
  if (position) listener(position);
  return useDriverSignals.subscribe((now, before) => {
    if (now.position && now.position !== before.position) listener(now.position);
  });
};

interface Props {
  job: Ride;
  /** Shows the way to the pickup instead of the trip. */
  approaching: boolean;
  insets: MapInsets;
  controls: boolean;
}

export function JobMap({ job, approaching, insets, controls }: Props): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const { path, estimated } = (approaching && job.approach) || job;
  const route = useMemo(() => ({ path: decodePath(path), estimated }), [path, estimated]);
  const markers: MapMarker[] = [
    { id: 'pickup', kind: 'pickup', point: job.pickup, label: t('common:pickup') },
    { id: 'destination', kind: 'destination', point: job.dropoff, label: t('common:destination') },
  ];

  return (
    <TripMap
      focus={route.path.length > 0 ? route.path : [job.pickup]}
      insets={insets}
      controls={controls}
      route={route}
      markers={approaching ? markers.slice(0, 1) : markers}
      vehicle={{
        kind: isOnWater(job.serviceCode) ? 'boat' : 'car',
        label: t('job.you'),
        subscribe: followOwnPosition,
      }}
    />
  );
}
