import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isLiveRide, type Ride } from '@domain/booking/booking';
import { Card, Fill, Icon, Row, Text } from '@/components';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useFormat } from '@/i18n/format';
import { useBookings } from '@/modules/booking';
import { useStatusTitle } from '../../hooks/useStatusTitle';
import { useStyles } from './styles';

interface Props {
  ride: Ride;
  onOpen: (ride: Ride) => void;
}

/** A banner for each ride that is live at the same time as `ride`. */
export function OtherLiveRides({ ride, onOpen }: Props): ReactElement[] {
  return Object.values(useBookings(state => state.byId))
    .filter(booking => booking.kind === 'ride')
    .filter(
      other => isLiveRide(other) && other.id !== ride.id && other.replacesBookingId !== ride.id,
    )
    .map(other => <RideBanner key={other.id} ride={other} onOpen={onOpen} />);
}

function RideBanner({ ride, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('ride');
  const format = useFormat();
  const status = useStatusTitle()(ride);
  const name =
    ride.scheduledFor === null
      ? t('live.rideTo', { place: ride.dropoff.label })
      : t('live.rideAt', { time: format.time(ride.scheduledFor) });
  const label = `${name}, ${status}`;
  useAnnouncement(label);

  return (
    <Card variant="floating" label={label} style={styles.otherRide} onPress={() => onOpen(ride)}>
      <Row>
        <Fill>
          <Text variant="strong">{name}</Text>
          <Text tone="muted">{status}</Text>
        </Fill>
        <Icon name="chevron-forward" size="small" tone="muted" />
      </Row>
    </Card>
  );
}
