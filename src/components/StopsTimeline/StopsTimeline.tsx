import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { typeStyle, useTextScale } from '@/theme';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

interface Props {
  pickup: string;
  destination: string;
  pickupDetail?: string;
  destinationDetail?: string;
}

export function StopsTimeline({
  pickup,
  destination,
  pickupDetail,
  destinationDetail,
}: Props): ReactElement {
  return (
    <View>
      <StopLine end="pickup" name={pickup} detail={pickupDetail} />
      <StopLine end="destination" name={destination} detail={destinationDetail} />
    </View>
  );
}

interface StopProps {
  end: 'pickup' | 'destination';
  name: string;
  detail?: string;
}

function StopLine({ end, name, detail }: StopProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { lineHeight } = typeStyle('strong', useTextScale());

  return (
    <View accessible style={styles.stop}>
      <View role="img" aria-label={t(end)} style={styles.rail}>
        <View style={[styles.markSlot, { height: lineHeight }]}>
          <View style={styles[end]} />
        </View>
        {end === 'pickup' && <View style={styles.line} />}
      </View>
      <View style={[styles.words, end === 'pickup' && styles.spaced]}>
        <Text variant="strong">{name}</Text>
        {!!detail && <Text tone="muted">{detail}</Text>}
      </View>
    </View>
  );
}
