import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, OptionCard, VehicleDrawing } from '@/components';
import type { RideVehicle } from '../../shift/choices';

interface Props {
  vehicles: RideVehicle[];
  selectedId: string | undefined;
  onSelect: (vehicleId: string) => void;
}

export function VehicleOptions({ vehicles, selectedId, onSelect }: Props): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  return (
    <Column gap="sm" role="radiogroup" aria-label={t('home.vehicle')}>
      {vehicles.map(vehicle => (
        <OptionCard
          key={vehicle.id}
          title={vehicle.plateOrName}
          detail={`${t(`common:service.${vehicle.serviceCode}`)} · ${vehicle.model}`}
          leading={<VehicleDrawing service={vehicle.serviceCode} colour={vehicle.colour} />}
          selected={vehicle.id === selectedId}
          onPress={() => onSelect(vehicle.id)}
        />
      ))}
    </Column>
  );
}
