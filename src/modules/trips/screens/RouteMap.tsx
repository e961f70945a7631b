import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Ride } from '@domain/booking/booking';
import { TripMap } from '@/map/TripMap';
import { useMapRoute } from '@/modules/ride';
import { useStyles } from './styles';

/** A picture of the route. Touches pass through it, so that the page scrolls. */
export function RouteMap({ ride }: { ride: Ride }): ReactElement {
  const styles = useStyles();
  const route = useMapRoute(ride);
  const { pickup, dropoff } = ride;
  return (
    <View style={styles.map}>
      <TripMap
        focus={route?.path ?? [pickup, dropoff]}
        route={route}
        markers={[
          { id: 'pickup', kind: 'pickup', point: pickup, label: pickup.label },
          { id: 'dropoff', kind: 'destination', point: dropoff, label: dropoff.label },
        ]}
        controls={false}
      />
    </View>
  );
}
