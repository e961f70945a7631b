import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Offer } from '@domain/ride/offer';
import { listWaypoints } from '@domain/ride/stops';
import { TripMap } from '@/map/TripMap';
import { useTripMarkers } from '../../hooks/useTripMarkers';
import { useDriverSignals } from '../../store';
import { useStyles } from './styles';

/** The driver and the whole trip. Touches pass through it, so that the page scrolls. */
export function OfferMap({ offer }: { offer: Offer }): ReactElement {
  const styles = useStyles();
  const [initialPosition] = useState(useDriverSignals.getState().position);
  return (
    <View style={styles.map}>
      <TripMap
        {...useTripMarkers(offer)}
        focus={[...listWaypoints(offer), initialPosition ?? offer.pickup]}
        controls={false}
      />
    </View>
  );
}
