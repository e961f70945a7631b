import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Ride } from '../../../../../domain/booking';
import { Avatar, Badge, Column, Fill, Row, Text, VehicleDrawing } from '../../../../components';
import { useFormat } from '../../../../helpers/format';
import { useStacked } from '../../../../theme';
import { useStyles } from './styles';

type Vehicle = NonNullable<Ride['vehicle']>;

/** The number plate or the vessel's name, to be read at arm's length. */
export function Plate({ vehicle, tight }: { vehicle: Vehicle; tight: boolean }): ReactElement {
  const styles = useStyles();
  const stacked = useStacked();
  return (
    <Row>
      <Fill>
        <View style={styles.plate}>
          <Text variant={stacked ? 'strong' : 'title'} role="heading">
            {vehicle.plateOrName}
          </Text>
        </View>
      </Fill>
      {!tight && <VehicleDrawing service={vehicle.serviceCode} />}
    </Row>
  );
}

export function DriverCard({
  driver,
  vehicle,
}: {
  driver: NonNullable<Ride['driver']>;
  vehicle: Vehicle;
}): ReactElement {
  const { t } = useTranslation('ride');
  const format = useFormat();
  return (
    <Row stacks gap="md">
      <Avatar name={driver.name} photoUrl={driver.photoUrl} />
      <Fill>
        <Column gap="xs">
          <Text variant="heading">{driver.name}</Text>
          <Text tone="muted">{[vehicle.model, vehicle.colour].filter(Boolean).join(' · ')}</Text>
          <Row wrap>
            <Badge
              icon="star"
              label={driver.rating === null ? t('live.newDriver') : format.number(driver.rating, 1)}
            />
            {vehicle.electric && <Badge icon="flash" status="success" label={t('live.electric')} />}
          </Row>
        </Column>
      </Fill>
    </Row>
  );
}
