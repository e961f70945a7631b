import { useEffect, type ReactElement } from 'react';
import { hasEnded } from '@domain/booking/booking';
import { LoadingState, Screen } from '@/components';
import type { ScreenProps } from '@/navigation/stack';
import { useBooking } from '@/modules/booking';
import { BookAgainButton } from '../../components/BookAgainButton/BookAgainButton';
import { toServicePicker } from '../../navigation/routes';
import { RideBooked } from './RideBooked';
import { RideFellThrough } from './RideFellThrough';
import { RideUnderWay } from './RideUnderWay';

/** What shows follows from the booking's state alone, so a restart lands in the right place. */
export function LiveRideScreen({
  navigation,
  route,
}: ScreenProps<'LiveRide'>): ReactElement | null {
  const { bookingId } = route.params;
  const ride = useBooking(bookingId);
  const completed = ride?.state === 'completed';
  const withdrawn = ride?.state === 'cancelled_by_rider' && ride.cancelReason === null;

  useEffect(() => {
    if (completed) navigation.replace('RateTrip', { bookingId });
    if (withdrawn) navigation.goBack();
  }, [navigation, bookingId, completed, withdrawn]);

  if (completed || withdrawn) return null;
  if (ride?.kind !== 'ride')
    return (
      <Screen onBack={navigation.goBack}>
        <LoadingState />
      </Screen>
    );
  if (ride.state === 'scheduled') return <RideBooked ride={ride} onDone={navigation.goBack} />;
  if (!hasEnded(ride)) return <RideUnderWay key={ride.id} ride={ride} onBack={navigation.goBack} />;
  return (
    <RideFellThrough
      key={ride.id}
      ride={ride}
      tryAgain={
        <BookAgainButton
          ride={ride}
          onBooked={id => navigation.setParams({ bookingId: id })}
          onReview={() => navigation.dispatch(toServicePicker())}
        />
      }
      onDone={navigation.goBack}
    />
  );
}
