import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Rental } from '@domain/booking/booking';
import { formatRentalName, formatVehicleNumbers } from '@domain/rental/names';
import { Fill, Row, Text, VehiclePicture } from '@/components';
import { useVehicleDescription } from '@/modules/booking';
import { styles } from './styles';

interface Props {
  rental: Rental;
  /** For a renter before hand-over, when the bikes can still be exchanged. */
  hidesNumbers?: boolean;
}

export function VehicleRow({ rental, hidesNumbers }: Props): ReactElement {
  const describeVehicle = useVehicleDescription();
  const { vehicle } = rental;
  return (
    <Row stacks gap="md">
      <View style={styles.thumbnail}>
        <VehiclePicture
          service={vehicle.serviceCode}
          colour={vehicle.colour}
          photoUrl={vehicle.photoUrl}
        />
      </View>
      <Fill>
        <Text variant="heading">{formatRentalName(rental)}</Text>
        <Text tone="muted">{describeVehicle(vehicle)}</Text>
        {rental.serviceCode === 'bike_rental' && !hidesNumbers && (
          <Text variant="strong">{formatVehicleNumbers(rental)}</Text>
        )}
      </Fill>
    </Row>
  );
}
