import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { typeStyle, useTextScale } from '@/theme';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

interface Waypoint {
  name: string;
  detail?: string;
}

interface Props {
  pickup: string;
  /** Between the pickup and the destination, in order. */
  stops?: readonly Waypoint[];
  destination: string;
  pickupDetail?: string;
  destinationDetail?: string;
}

export function StopsTimeline({
  pickup,
  stops = [],
  destination,
  pickupDetail,
  destinationDetail,
}: Props): ReactElement {
  const { t } = useTranslation(['common', 'ride']);
  return (
    <View>
      <WaypointLine kind="pickup" label={t('pickup')} name={pickup} detail={pickupDetail} />
      {stops.map((stop, index) => (
        <WaypointLine
          key={index}
          kind="stop"
          label={t('ride:stop', { number: index + 1 })}
          {...stop}
        />
      ))}
      <WaypointLine
        kind="destination"
        label={t('destination')}
        name={destination}
        detail={destinationDetail}
      />
    </View>
  );
}

interface LineProps extends Waypoint {
  kind: 'pickup' | 'stop' | 'destination';
  /** What a screen reader says for the mark. */
  label: string;
}

function WaypointLine({ kind, label, name, detail }: LineProps): ReactElement {
  const styles = useStyles();
  const { lineHeight } = typeStyle('strong', useTextScale());
  const isLast = kind === 'destination';

  return (
    <View accessible style={styles.waypoint}>
      <View role="img" aria-label={label} style={styles.rail}>
        <View style={[styles.markSlot, { height: lineHeight }]}>
          <View style={styles[kind]} />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.words, !isLast && styles.spaced]}>
        <Text variant="strong">{name}</Text>
        {!!detail && <Text tone="muted">{detail}</Text>}
      </View>
    </View>
  );
}
