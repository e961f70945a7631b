import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { hasEnded } from '@domain/booking/booking';
import { LoadingState, Screen } from '@/components';
import { useBooking } from '@/modules/booking';
import type { ScreenProps } from '@/navigation/stack';
import { useBookAgain } from '../../hooks/useOpenServicePicker';
import { isBeingReplaced, isWithdrawn, previewReplacement } from '../../outcome';
import { createChangeForm } from '../../planning/routeForm';
import { ChangeRows } from './ChangeRows';
import { RideBooked } from './RideBooked';
import { RideFellThrough } from './RideFellThrough';
import { RideUnderWay } from './RideUnderWay';

/** What shows follows from the booking's state alone, so a restart lands in the right place. */
export function LiveRideScreen({
  navigation,
  route,
}: ScreenProps<'LiveRide'>): ReactElement | null {
  const { bookingId } = route.params;
  const bookAgain = useBookAgain();
  const isFocused = useIsFocused();
  const booking = useBooking(bookingId);
  const isCompleted = booking?.state === 'completed';
  const isClosing = booking !== undefined && isWithdrawn(booking);
  const replacement = booking?.kind === 'ride' ? booking.replacement : null;
  const replacementId = replacement?.status === 'booked' ? replacement.bookingId : null;

  useEffect(() => {
    if (isCompleted) navigation.replace('RateTrip', { bookingId });
    if (isClosing && isFocused) navigation.goBack();
    if (replacementId) navigation.setParams({ bookingId: replacementId });
  }, [navigation, bookingId, isCompleted, isClosing, isFocused, replacementId]);

  if (isCompleted || isClosing) return null;
  if (booking?.kind !== 'ride') {
    return (
      <Screen onBack={navigation.goBack}>
        <LoadingState />
      </Screen>
    );
  }

  const ride = isBeingReplaced(booking) ? previewReplacement(booking) : booking;
  if (hasEnded(ride)) {
    return (
      <RideFellThrough ride={ride} onTryAgain={() => bookAgain(ride)} onDone={navigation.goBack} />
    );
  }

  const changeRows = (
    <ChangeRows
      ride={booking}
      onChangeRoute={() => navigation.navigate('PlaceSearch', { form: createChangeForm(ride) })}
      onChangeTime={() =>
        navigation.navigate('Schedule', { bookingId, scheduledFor: ride.scheduledFor })
      }
    />
  );
  if (ride.state === 'scheduled')
    return <RideBooked ride={ride} changeRows={changeRows} onDone={navigation.goBack} />;
  return (
    <RideUnderWay
      ride={ride}
      changeRows={changeRows}
      onBack={navigation.goBack}
      onOpenRide={({ id }) => navigation.setParams({ bookingId: id })}
    />
  );
}
