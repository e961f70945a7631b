import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Ride } from '@domain/booking/booking';
import { Column, Text } from '@/components';
import { TripMap } from '@/map/TripMap';
import type { MapMarker } from '@/map/types';
import { useMapRoute } from '@/modules/ride';
import { useStyles } from './styles';

/**
 * A picture of the route: as driven if the ride has that, and otherwise as quoted. Touches pass
 * through it, so that the page scrolls.
 */
export function RouteMap({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation('trips');
  const styles = useStyles();
  const { pickup, stops, dropoff, drivenPath, fareChange } = ride;
  const route = useMapRoute(drivenPath ? { path: drivenPath, estimated: false } : ride);
  const markers: MapMarker[] = [
    { id: 'pickup', kind: 'pickup', point: pickup, label: pickup.label },
    ...stops.map((stop, index): MapMarker => ({
      id: `stop${index}`,
      kind: 'stop',
      point: stop,
      label: stop.label,
    })),
    { id: 'dropoff', kind: 'destination', point: dropoff, label: dropoff.label },
  ];
  return (
    <Column gap="xs">
      <View style={styles.map}>
        <TripMap
          focus={[...(route?.path ?? []), ...markers.map(({ point }) => point)]}
          route={route}
          markers={markers}
          controls={false}
        />
      </View>
      {fareChange && (
        <Text tone="muted">{t(drivenPath ? 'detail.drivenRoute' : 'detail.plannedRoute')}</Text>
      )}
    </Column>
  );
}
