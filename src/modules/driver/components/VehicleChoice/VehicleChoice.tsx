import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Fill, OptionCard, Row, Section, Text, VehicleDrawing } from '@/components';
import { useDriver } from '../../store';
import type { RideVehicle } from '../../shift/choices';

interface Props {
  vehicles: RideVehicle[];
  chosen: RideVehicle;
}

export function VehicleChoice({ vehicles, chosen }: Props): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const online = useDriver(driver => driver.online);
  const several = vehicles.length > 1;
  const describe = (vehicle: RideVehicle): string =>
    `${t(`common:service.${vehicle.serviceCode}`)} · ${vehicle.model}`;

  return (
    <Section title={t('home.vehicle')}>
      {several && !online ? (
        <Column gap="sm" role="radiogroup" aria-label={t('home.vehicle')}>
          {vehicles.map(vehicle => (
            <OptionCard
              key={vehicle.id}
              title={vehicle.plateOrName}
              detail={describe(vehicle)}
              leading={<VehicleDrawing service={vehicle.serviceCode} />}
              selected={vehicle.id === chosen.id}
              onPress={() => useDriver.setState({ vehicleId: vehicle.id })}
            />
          ))}
        </Column>
      ) : (
        <Card>
          <Row stacks gap="md">
            <VehicleDrawing service={chosen.serviceCode} />
            <Fill>
              <Text variant="strong">{chosen.plateOrName}</Text>
              <Text tone="muted">{describe(chosen)}</Text>
            </Fill>
          </Row>
        </Card>
      )}
      {several && online && <Text tone="muted">{t('home.changeVehicle')}</Text>}
    </Section>
  );
}
