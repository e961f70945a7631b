import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Stop } from '@domain/shared/places';
import { Card, Column, Text } from '@/components';
import { TripMap } from '@/map/TripMap';
import { styles } from './styles';

interface Props {
  stop: Stop;
  details?: string[];
  /** Buttons. */
  children: ReactNode;
}

export function StationCard({ stop, details = [], children }: Props): ReactElement {
  return (
    <Card flush>
      <View style={styles.map}>
        <TripMap
          focus={[stop]}
          controls={false}
          markers={[
            { id: 'station', kind: 'station', point: stop, label: stop.label, selected: true },
          ]}
        />
      </View>
      <Column style={styles.body}>
        <View>
          <Text variant="strong">{stop.label}</Text>
          {details.filter(Boolean).map(detail => (
            <Text key={detail} tone="muted">
              {detail}
            </Text>
          ))}
        </View>
        {children}
      </Column>
    </Card>
  );
}
