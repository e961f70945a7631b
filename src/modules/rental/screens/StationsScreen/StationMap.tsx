import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Station } from '@domain/rental/station';
import {
  Badge,
  Button,
  Column,
  Fill,
  IconButton,
  LiveText,
  Row,
  Text,
  TextScaleCap,
} from '@/components';
import { TripMap } from '@/map/TripMap';
import type { MapMarker } from '@/map/types';
import { HEADER_TEXT_SCALE } from '@/theme';
import { useAvailabilityBadge, type AvailabilityQuery } from '../../hooks/useAvailabilityBadge';
import { useRentalWords } from '../../hooks/useRentalWords';
import type { StationsProps } from './StationList';
import { useStyles } from './styles';

/** The map opens on this many of the nearest stations. */
const FIRST_IN_VIEW = 4;

export function StationMap({
  stations,
  onChoose,
  ...availabilityQuery
}: StationsProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('rental');
  const words = useRentalWords();
  const [pickedId, setPickedId] = useState<string>();
  const [focus, setFocus] = useState(stations.slice(0, FIRST_IN_VIEW));
  const station = stations.find(({ id }) => id === pickedId) ?? stations[0];
  if (!station) return null;

  const step = (by: number): void => {
    const next = stations.at((stations.indexOf(station) + by) % stations.length) ?? station;
    setPickedId(next.id);
    setFocus([next]);
  };
  const markers = stations.map((each): MapMarker => ({
    id: each.id,
    kind: 'station',
    point: each,
    label: each.name,
    selected: each === station,
    onPress: () => setPickedId(each.id),
  }));
  const alone = stations.length === 1;

  return (
    <>
      <View style={styles.map}>
        <TripMap focus={focus} markers={markers} />
      </View>
      <TextScaleCap max={HEADER_TEXT_SCALE}>
        <Column gap="sm" style={styles.picked}>
          <View>
            <LiveText variant="heading">{station.name}</LiveText>
            <Text tone="muted">
              {[words.whereabouts(station), words.openingHours(station)]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </View>
          <AvailabilityBadge station={station} {...availabilityQuery} />
          <Row>
            <IconButton
              icon="chevron-back"
              variant="outlined"
              label={t('station.previous')}
              disabled={alone}
              onPress={() => step(-1)}
            />
            <Fill>
              <Button label={t('station.pick')} onPress={() => onChoose(station.id)} />
            </Fill>
            <IconButton
              icon="chevron-forward"
              variant="outlined"
              label={t('station.next')}
              disabled={alone}
              onPress={() => step(1)}
            />
          </Row>
        </Column>
      </TextScaleCap>
    </>
  );
}

function AvailabilityBadge(props: AvailabilityQuery & { station: Station }): ReactElement | null {
  const badge = useAvailabilityBadge(props);
  return badge ? <Badge {...badge} /> : null;
}
