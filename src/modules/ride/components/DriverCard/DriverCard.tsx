import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Ride } from '@domain/booking/booking';
import { Avatar, Badge, Column, Fill, Row, Text, TextScaleCap, VehicleDrawing } from '@/components';
import { useFormat } from '@/i18n/format';
import { useVehicleDescription } from '@/modules/booking';
import { HEADER_TEXT_SCALE, useStacked } from '@/theme';
import { useStyles } from './styles';

type Vehicle = NonNullable<Ride['vehicle']>;

/** A longer vessel name would wrap in the `title` variant. */
const MAX_TITLE_LENGTH = 10;

/** The number plate or the vessel's name, to be read at arm's length. */
export function Plate({ vehicle, tight }: { vehicle: Vehicle; tight?: boolean }): ReactElement {
  const styles = useStyles();
  const stacked = useStacked();
  const variant = vehicle.plateOrName.length > MAX_TITLE_LENGTH ? 'heading' : 'title';
  return (
    <Row>
      <Fill>
        <View style={styles.plate}>
          <TextScaleCap max={HEADER_TEXT_SCALE}>
            <Text variant={variant} role="heading">
              {vehicle.plateOrName}
            </Text>
          </TextScaleCap>
        </View>
      </Fill>
      {!tight && !stacked && (
        <VehicleDrawing service={vehicle.serviceCode} colour={vehicle.colour} />
      )}
    </Row>
  );
}

export function DriverCard({
  driver,
  vehicle,
}: {
  driver: Omit<NonNullable<Ride['driver']>, 'phone'>;
  vehicle: Vehicle;
}): ReactElement {
  const describeVehicle = useVehicleDescription();
  const { t } = useTranslation('ride');
  const format = useFormat();
  const stacked = useStacked();
  const details = (
    <>
      <Text tone="muted">{describeVehicle(vehicle)}</Text>
      <Row wrap>
        <Badge
          icon="star"
          label={driver.rating === null ? t('live.newDriver') : format.number(driver.rating, 1)}
        />
        {vehicle.electric && <Badge icon="flash" status="success" label={t('live.electric')} />}
      </Row>
    </>
  );
  return (
    <Column gap="xs">
      <Row gap="md">
        <Avatar name={driver.name} photoUrl={driver.photoUrl} />
        <Fill>
          <Column gap="xs">
            <TextScaleCap>
              <Text variant="heading">{driver.name}</Text>
            </TextScaleCap>
            {!stacked && details}
          </Column>
        </Fill>
      </Row>
      {stacked && details}
    </Column>
  );
}
