import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Vehicle } from '@domain/booking/fleet';
import { VehiclePicture } from '@/components';
import { styles } from './styles';

export function Thumbnail({
  vehicle,
}: {
  vehicle: Pick<Vehicle, 'serviceCode' | 'photoUrl'>;
}): ReactElement {
  return (
    <View style={styles.thumbnail}>
      <VehiclePicture service={vehicle.serviceCode} photoUrl={vehicle.photoUrl} />
    </View>
  );
}
