import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RentalVehicle } from '@domain/rental/availability';
import { licenceFor } from '@domain/rental/licence';
import { Badge, Row, type IconName } from '@/components';
import { useFormat } from '@/i18n/format';
import type { Status } from '@/theme';

const ELECTRIC = 'flash-outline';

interface Fact {
  label: string;
  icon: IconName;
  status?: Status;
}

export function useVehicleFacts(vehicle: RentalVehicle): Fact[] {
  const { t } = useTranslation('rental');
  const format = useFormat();
  const { seats, lengthM, horsepower, electric, serviceCode } = vehicle;
  const figure = (value: number): string => format.number(value, Number.isInteger(value) ? 0 : 1);
  const licence = licenceFor(vehicle);

  const facts: Fact[] = [{ icon: 'people-outline', label: t('vehicle.seats', { count: seats }) }];
  if (lengthM) facts.push({ icon: 'resize-outline', label: `${figure(lengthM)} m` });
  if (horsepower) {
    const value = figure(horsepower);
    facts.push({ icon: 'speedometer-outline', label: t('vehicle.horsepower', { value }) });
  }
  if (electric) facts.push({ icon: ELECTRIC, label: t('vehicle.electric') });
  if (serviceCode !== 'bike_rental') {
    const status = licence === 'none' ? 'neutral' : 'warning';
    facts.push({ icon: 'id-card-outline', label: t(`licence.${licence}`), status });
  }
  return facts;
}

/** For a picture's corner. */
export function ElectricBadge({ vehicle }: { vehicle: RentalVehicle }): ReactElement | null {
  const fact = useVehicleFacts(vehicle).find(({ icon }) => icon === ELECTRIC);
  return fact ? <Badge {...fact} /> : null;
}

/** Goes under a picture that has the ElectricBadge. */
export function VehicleFacts({ vehicle }: { vehicle: RentalVehicle }): ReactElement {
  return (
    <Row wrap>
      {useVehicleFacts(vehicle)
        .filter(({ icon }) => icon !== ELECTRIC)
        .map(fact => (
          <Badge key={fact.icon} {...fact} />
        ))}
    </Row>
  );
}
