import type { ReactElement } from 'react';
import { EmptyState, QueryState, Screen } from '@/components';
import { refusalText } from '@/i18n/errors';
import type { ScreenProps } from '@/navigation/stack';
import { useHostedVehicles } from '../../hooks/useHostedVehicles';
import { BlockForm } from './BlockForm';

/** A vehicle's blocks, and the form for a new one. */
export function BlockScreen({ navigation, route }: ScreenProps<'HostBlock'>): ReactElement {
  const query = useHostedVehicles();
  const vehicle = query.data?.find(({ id }) => id === route.params.vehicleId);
  if (!vehicle) {
    return (
      <Screen onBack={navigation.goBack}>
        {query.data ? (
          <EmptyState icon="boat-outline" title={refusalText('vehicle_inactive')} />
        ) : (
          <QueryState query={query} />
        )}
      </Screen>
    );
  }
  return (
    <BlockForm
      vehicle={vehicle}
      onBack={navigation.goBack}
      onOpenRental={bookingId => navigation.navigate('HostedRental', { bookingId })}
    />
  );
}
