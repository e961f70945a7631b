import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@domain/booking/booking';
import { HOUR, SECOND } from '@domain/shared/time';
import { serviceName } from '@domain/booking/wording';
import {
  Card,
  Column,
  Divider,
  Fill,
  Row,
  StopsTimeline,
  Text,
  VehicleDrawing,
} from '@/components';
import { useFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/useLanguage';
import { useStacked } from '@/theme';
import { tripStatus, tripTime } from './status';
import { useStyles } from './styles';
import { TripHeading } from './TripHeading';

const DRAWING_WIDTH = 80;

interface Props {
  booking: Booking;
  now: number;
  onPress: () => void;
}

export function TripCard({ booking, now, onPress }: Props): ReactElement {
  const { t } = useTranslation('trips');
  const styles = useStyles();
  const format = useFormat();
  const language = useLanguage();
  const tight = useStacked();

  const { serviceCode, pickup, dropoff, vehicle } = booking;
  const ore = booking.finalOre ?? booking.quoteOre;
  const price = ore > 0 ? format.money(ore) : t('noCharge');
  const length = booking.rentalHours && format.duration((booking.rentalHours * HOUR) / SECOND);
  const when = format.dayTime(tripTime(booking), now);
  const status = t(`status.${tripStatus(booking, now).name}`);
  const spoken = [
    serviceName(serviceCode, language),
    status,
    pickup.label,
    dropoff?.label,
    when,
    price,
  ];

  return (
    <Card flush label={spoken.filter(Boolean).join(', ')} onPress={onPress}>
      <Column style={styles.band}>
        <TripHeading booking={booking} now={now} />
      </Column>
      <Divider />
      <Row style={styles.band}>
        <Fill>
          {dropoff ? (
            <StopsTimeline pickup={pickup.label} destination={dropoff.label} />
          ) : (
            <>
              <Text variant="strong">{pickup.label}</Text>
              <Text tone="muted">{[vehicle?.model, length].filter(Boolean).join(', ')}</Text>
            </>
          )}
        </Fill>
        {!tight && <VehicleDrawing service={serviceCode} width={DRAWING_WIDTH} />}
      </Row>
      <Row wrap spread style={[styles.band, styles.lastBand]}>
        <Text>{when}</Text>
        <Text variant="strong" tone={ore > 0 ? 'primary' : 'muted'}>
          {price}
        </Text>
      </Row>
    </Card>
  );
}
