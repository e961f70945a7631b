import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Touchable } from '@/components';
import type { MapMarker } from '../types';
import { DestinationPin } from './DestinationPin';
import { Pulse } from './Pulse';
import { useStyles } from './styles';

export function PlaceMarker({ marker }: { marker: MapMarker }): ReactElement {
  const styles = useStyles();
  const { kind, label, selected, onPress } = marker;
  const shared = {
    testID: `${kind}-marker`,
    style: styles.marker,
    children: <Artwork kind={kind} selected={selected} />,
  };

  return onPress ? (
    <Touchable {...shared} label={label} onPress={onPress} />
  ) : (
    <View {...shared} accessible role="img" aria-label={label} />
  );
}

function Artwork({ kind, selected }: Pick<MapMarker, 'kind' | 'selected'>): ReactElement {
  const styles = useStyles();

  switch (kind) {
    case 'me':
      return (
        <>
          <View style={styles.meHalo} />
          <View style={styles.me} />
        </>
      );
    case 'pickup':
      return (
        <View style={styles.pickup}>
          <View style={styles.pickupEye} />
        </View>
      );
    case 'searching':
      return (
        <Pulse>
          <Artwork kind="pickup" />
        </Pulse>
      );
    case 'stop':
      return <View style={styles.stop} />;
    case 'destination':
      return <DestinationPin />;
    case 'station':
      return (
        <View style={[styles.station, selected && styles.chosenStation]}>
          <Icon name="key" size="small" tone={selected ? 'onPrimary' : 'primary'} />
        </View>
      );
  }
}
