import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  countAvailable,
  nearestFreeStart,
  type Calendar,
  type Group,
} from '@domain/rental/availability';
import { listingName } from '@domain/rental/names';
import { spanOf, validatePeriod, type Period } from '@domain/rental/period';
import { Badge, Card, Column, Fill, Row, Text, VehiclePicture } from '@/components';
import { useFormat } from '@/i18n/format';
import { useVehicleDescription } from '@/modules/booking';
import { useStacked } from '@/theme';
import { ElectricBadge, useVehicleFacts, VehicleFacts } from '../VehicleFacts/VehicleFacts';
import { styles } from './styles';

interface Props {
  group: Group;
  calendar: Calendar;
  period: Period;
  totalOre: number;
  onPress: () => void;
}

export function VehicleCard({
  group: { vehicles },
  calendar,
  period,
  totalOre,
  onPress,
}: Props): ReactElement {
  const describeVehicle = useVehicleDescription();
  const { t } = useTranslation('rental');
  const format = useFormat();
  const align = useStacked() ? 'left' : 'right';
  const [vehicle] = vehicles;
  const facts = useVehicleFacts(vehicle).map(({ label }) => label);

  const closed = validatePeriod(period, calendar.station, calendar.now) !== null;
  const count = closed ? 0 : countAvailable(vehicles, spanOf(period));
  const freeAt = count === 0 ? nearestFreeStart({ ...calendar, vehicles }, period) : null;
  const free = vehicles.length > 1 ? t('vehicle.freeCount', { count }) : t('vehicle.free');
  const status = count > 0 ? free : t(closed ? 'station.closed' : 'vehicle.taken');
  const price = format.money(totalOre);
  const duration = t('hours', { count: period.hours });
  const nextAvailability =
    freeAt !== null && t('vehicle.freeAt', { time: format.dayTime(freeAt, calendar.now) });
  const label = [
    listingName(vehicle),
    status,
    describeVehicle(vehicle),
    price,
    duration,
    ...facts,
    nextAvailability,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card flush label={label} onPress={onPress}>
      <VehiclePicture
        service={vehicle.serviceCode}
        colour={vehicle.colour}
        photoUrl={vehicle.photoUrl}
      >
        <Badge
          label={status}
          status={count > 0 ? 'success' : 'warning'}
          icon={count > 0 ? 'checkmark' : 'time-outline'}
        />
        <ElectricBadge vehicle={vehicle} />
      </VehiclePicture>
      <Column style={styles.body}>
        <Row stacks>
          <Fill>
            <Text variant="heading">{listingName(vehicle)}</Text>
            <Text tone="muted">{describeVehicle(vehicle)}</Text>
          </Fill>
          <View style={styles.price}>
            <Text variant="heading" tone="primary" align={align}>
              {price}
            </Text>
            <Text tone="muted" align={align}>
              {duration}
            </Text>
          </View>
        </Row>
        <VehicleFacts vehicle={vehicle} />
        {nextAvailability && <Text variant="strong">{nextAvailability}</Text>}
      </Column>
    </Card>
  );
}
