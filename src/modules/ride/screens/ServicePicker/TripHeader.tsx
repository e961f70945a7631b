import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Itinerary } from '@domain/ride/stops';
import { Card, IconButton, Row, Text } from '@/components';
import { useStacked } from '@/theme';
import { useNamedWaypoint } from '../../hooks/useNamedPoint';
import { useStopLabel } from '../../hooks/useStopLabel';
import type { ChosenPlace } from '../../planning/waypoint';
import { useStyles } from './styles';

const SHORT_SCREEN_HEIGHT = 700;

interface Props {
  itinerary: Itinerary;
  tour: ChosenPlace | null;
  /** There is room for one line at most. The sheet then lists both ends. */
  isTight: boolean;
  onBack: () => void;
  onPress: () => void;
}

export function TripHeader({ itinerary, tour, isTight, onBack, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['ride', 'common']);
  const isShort = useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
  const hasRoom = !useStacked() || !isShort;
  const getStopLabel = useStopLabel();
  const from = t('from', { place: getStopLabel(itinerary.pickup) });
  const to = useNamedWaypoint(tour)?.label ?? t('to', { place: getStopLabel(itinerary.dropoff) });

  return (
    <Row>
      <IconButton icon="arrow-back" variant="floating" label={t('common:back')} onPress={onBack} />
      {hasRoom && (
        <Card
          variant="floating"
          label={`${from}, ${to}, ${t('picker.changePlaces')}`}
          style={styles.trip}
          onPress={onPress}
        >
          {!isTight && <Text tone="muted">{from}</Text>}
          <Text variant="strong">{to}</Text>
        </Card>
      )}
    </Row>
  );
}
