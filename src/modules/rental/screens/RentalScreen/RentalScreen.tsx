import type { ReactElement } from 'react';
import { hasEnded, type Rental } from '../../../../../domain/booking';
import { serviceName } from '../../../../../domain/wording';
import { LoadingState, OfflineState, Screen } from '../../../../components';
import { useLanguage } from '../../../../helpers/useLanguage';
import type { ScreenProps } from '../../../../navigation/stack';
import { PaymentNotice } from '../../../../screens/payment/PaymentNotice';
import { useBooking } from '../../../../stores/bookings';
import { useOnline } from '../../../../stores/connection';
import { useRentalSearch } from '../../stores';
import { ActiveActions, ActiveRental } from './ActiveRental';
import { ConfirmedRental } from './ConfirmedRental';
import { EndedRental } from './EndedRental';

/** A booked rental through its whole life. */
export function RentalScreen({ navigation, route }: ScreenProps<'Rental'>): ReactElement {
  const { bookingId } = route.params;
  const rental = useBooking(bookingId);
  const language = useLanguage();
  const online = useOnline();
  if (rental?.kind !== 'rental') {
    return (
      <Screen onBack={navigation.goBack}>{online ? <LoadingState /> : <OfflineState />}</Screen>
    );
  }

  function rentAgain({ serviceCode, stationId, rentalHours: hours }: Rental): void {
    useRentalSearch.setState({ serviceCode, stationId, hours, start: null });
    navigation.popTo('Tabs', { screen: 'Rentals' });
  }

  return (
    <Screen
      // Each state starts at the top of the page.
      key={rental.state}
      title={serviceName(rental.serviceCode, language)}
      onBack={navigation.goBack}
      footer={rental.state === 'active' && <ActiveActions rental={rental} />}
    >
      <PaymentNotice booking={rental} />
      {rental.state === 'confirmed' && <ConfirmedRental rental={rental} />}
      {rental.state === 'active' && <ActiveRental rental={rental} />}
      {hasEnded(rental) && (
        <EndedRental
          rental={rental}
          onRate={() => navigation.navigate('RateTrip', { bookingId })}
          onRentAgain={() => rentAgain(rental)}
        />
      )}
    </Screen>
  );
}
