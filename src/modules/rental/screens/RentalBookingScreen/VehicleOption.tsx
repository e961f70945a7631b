import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RentalVehicle } from '@domain/rental/availability';
import { listingName } from '@domain/rental/names';
import { OptionCard } from '@/components';
import { useVehicleDescription } from '@/modules/booking';
import { useVehicleFacts } from '../../components/VehicleFacts/VehicleFacts';

interface Props {
  vehicle: RentalVehicle;
  available: boolean;
  selected: boolean;
  onPress: () => void;
}

export function VehicleOption({ vehicle, available, selected, onPress }: Props): ReactElement {
  const { t } = useTranslation('rental');
  const describeVehicle = useVehicleDescription();
  const facts = useVehicleFacts(vehicle).map(({ label }) => label);

  return (
    <OptionCard
      title={listingName(vehicle)}
      detail={available ? describeVehicle(vehicle) : t('vehicle.taken')}
      description={facts.join(' · ')}
      selected={selected}
      disabled={!available}
      onPress={onPress}
    />
  );
}
