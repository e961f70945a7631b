import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Fill, Row, Section, Text, VehicleDrawing } from '@/components';
import { useDriver } from '../../store';
import type { RideVehicle } from '../../shift/choices';
import { VehicleOptions } from './VehicleOptions';

interface Props {
  vehicles: RideVehicle[];
  chosen: RideVehicle;
}

export function VehicleChoice({ vehicles, chosen }: Props): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const online = useDriver(driver => driver.online);
  const several = vehicles.length > 1;

  return (
    <Section title={t('home.vehicle')}>
      {several && !online ? (
        <VehicleOptions
          vehicles={vehicles}
          selectedId={chosen.id}
          onSelect={vehicleId => useDriver.setState({ vehicleId })}
        />
      ) : (
        <Card>
          <Row stacks gap="md">
            <VehicleDrawing service={chosen.serviceCode} colour={chosen.colour} />
            <Fill>
              <Text variant="strong">{chosen.plateOrName}</Text>
              <Text tone="muted">
                {t(`common:service.${chosen.serviceCode}`)} · {chosen.model}
              </Text>
            </Fill>
          </Row>
        </Card>
      )}
      {several && online && <Text tone="muted">{t('home.changeVehicle')}</Text>}
    </Section>
  );
}
