import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@domain/booking/booking';
import { formatRentalName } from '@domain/rental/names';
import { formatStopLabel } from '@domain/shared/places';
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
  const { t } = useTranslation(['trips', 'payment']);
  const styles = useStyles();
  const format = useFormat();
  const language = useLanguage();
  const tight = useStacked();

  const { serviceCode, pickup, dropoff, dueOre } = booking;
  const ore = booking.finalOre ?? booking.quoteOre;
  const price = ore > 0 ? format.money(ore) : t('noCharge');
  const when = format.dayTime(tripTime(booking), now);
  const status = t(`status.${tripStatus(booking, now).name}`);
  const from = formatStopLabel(pickup, dropoff ?? pickup);
  const stops =
    booking.kind === 'ride' ? booking.stops.map(stop => formatStopLabel(stop, pickup)) : [];
  const to = dropoff && formatStopLabel(dropoff, pickup);
  const rented =
    booking.kind === 'rental' &&
    `${formatRentalName(booking)}, ${format.duration((booking.rentalHours * HOUR) / SECOND)}`;
  const warnings = [
    ...(dueOre > 0 ? [t('payment:due.title', { amount: format.money(dueOre) })] : []),
    ...(booking.receiptStatus === 'failed' ? [t('receipt.failed')] : []),
  ];
  const spoken = [
    serviceName(serviceCode, language),
    status,
    from,
    ...stops,
    to,
    rented,
    when,
    price,
    ...warnings,
  ];

  return (
    <Card flush label={spoken.filter(Boolean).join(', ')} onPress={onPress}>
      <Column gap="xs" style={styles.band}>
        <TripHeading booking={booking} now={now} />
        {warnings.map(warning => (
          <Text key={warning} variant="strong" tone="warning">
            {warning}
          </Text>
        ))}
      </Column>
      <Divider />
      <Row style={styles.band}>
        <Fill>
          {to ? (
            <StopsTimeline pickup={from} stops={stops.map(name => ({ name }))} destination={to} />
          ) : (
            <>
              <Text variant="strong">{from}</Text>
              <Text tone="muted">{rented}</Text>
            </>
          )}
        </Fill>
        {!tight && (
          <VehicleDrawing
            service={serviceCode}
            colour={booking.vehicle?.colour}
            width={DRAWING_WIDTH}
          />
        )}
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
