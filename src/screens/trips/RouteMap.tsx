import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Ride } from '../../../domain/booking';
import { decodePath } from '../../../domain/geometry';
import { TripMap } from '../../map/TripMap';
import { useStyles } from './styles';

/** A picture of the route. Touches pass through it, so that the page scrolls. */
export function RouteMap({ ride }: { ride: Ride }): ReactElement {
  const styles = useStyles();
  const path = useMemo(() => decodePath(ride.path), [ride.path]);
  const { pickup, dropoff, estimated } = ride;
  return (
    <View style={styles.map}>
      <TripMap
        focus={path}
        route={{ path, estimated }}
        markers={[
          { id: 'pickup', kind: 'pickup', point: pickup, label: pickup.label },
          { id: 'dropoff', kind: 'destination', point: dropoff, label: dropoff.label },
        ]}
        controls={false}
      />
    </View>
  );
}
