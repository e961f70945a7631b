import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rental } from '@domain/booking/booking';
import { canReplace, freeDuring, groupIdentical, type Listing } from '@domain/rental/availability';
import { bookedName } from '@domain/rental/names';
import { dayOf } from '@domain/shared/time';
import { Button, Column, showToast, Text } from '@/components';
import { errorText } from '@/i18n/errors';
import { useFleet } from '../../hooks/useFleet';
import { useRentalCommand } from '../../hooks/useRentalCommand';
import { CancelRental } from './CancelRental';
import { Headline } from './sections';

const MOST_OFFERS = 3;

/** For a rider whose vehicle is overdue with the previous renter. */
export function DelayNotice({ rental }: { rental: Rental }): ReactElement {
  const { t } = useTranslation('rental');
  const { scheduledFor: from, endsAt: until } = rental;
  const fleet = useFleet(rental.stationId, rental.serviceCode, dayOf(from));
  const swap = useRentalCommand('swapRentalVehicle', {
    onSuccess: () => showToast(t('delay.swapped')),
    onError: error => showToast(errorText(error), 'danger'),
  });
  const replacements = freeDuring(fleet.data ?? [], { from, until }).filter(vehicle =>
    canReplace(vehicle, rental),
  );

  const offer = (vehicle: Listing): ReactElement => (
    <Button
      key={vehicle.id}
      label={t('clash.switchTo', { name: bookedName(vehicle) })}
      icon="swap-horizontal"
      variant="outlined"
      busy={swap.isPending && swap.variables.vehicleId === vehicle.id}
      onPress={() => swap.mutate({ bookingId: rental.id, vehicleId: vehicle.id })}
    />
  );

  return (
    <Column>
      <Headline
        rental={rental}
        title={t('delay.title', { name: bookedName(rental.vehicle) })}
        icon="hourglass-outline"
        status="warning"
      />
      <Text align="center">{t('delay.message')}</Text>
      {groupIdentical(replacements)
        .slice(0, MOST_OFFERS)
        .map(({ vehicles }) => offer(vehicles[0]))}
      <CancelRental rental={rental} />
    </Column>
  );
}
