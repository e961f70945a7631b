import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Station } from '@domain/rental/station';
import type { Stop } from '@domain/shared/places';
import { Card, Column, Text } from '@/components';
import { useLanguage } from '@/i18n/useLanguage';
import { TripMap } from '@/map/TripMap';
import { useRentalWords } from '../../hooks/useRentalWords';
import { styles } from './styles';

interface Props {
  stop: Stop;
  /** Undefined until it has loaded. */
  station: Station | undefined;
  /** Buttons. */
  children: ReactNode;
}

export function StationCard({ stop, station, children }: Props): ReactElement {
  const { t } = useTranslation('rental');
  const language = useLanguage();
  const words = useRentalWords();
  const details = station
    ? [
        words.whereabouts(station),
        words.openingHours(station),
        station.season ? words.season(station.season) : '',
      ]
    : [];
  const notes = [
    { title: t('station.meetingPoint'), text: station?.directions?.[language] },
    { title: t('station.rules'), text: station?.rules?.[language] },
  ].filter(({ text }) => text);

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
        {notes.map(({ title, text }) => (
          <View key={title}>
            <Text variant="strong">{title}</Text>
            <Text>{text}</Text>
          </View>
        ))}
        {children}
      </Column>
    </Card>
  );
}
