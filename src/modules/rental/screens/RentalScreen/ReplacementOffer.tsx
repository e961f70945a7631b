import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rental } from '@domain/booking/booking';
import { canReplace, countAvailable, groupIdentical } from '@domain/rental/availability';
import { formatRentalName } from '@domain/rental/names';
import { getHeldSpan, getPeriod, validatePeriod } from '@domain/rental/period';
import type { Station } from '@domain/rental/station';
import { distanceM } from '@domain/shared/geometry';
import { dayOf } from '@domain/shared/time';
import { Banner, Button, Card, Column, QueryState, showToast, Text } from '@/components';
import { errorText } from '@/i18n/errors';
import { VehicleFacts } from '../../components/VehicleFacts/VehicleFacts';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useFleet } from '../../hooks/useFleet';
import { useRentalCommand } from '../../hooks/useRentalCommand';
import { sortStations } from '../../stations';

const MAX_OFFERS = 3;
const MAX_STATION_DISTANCE_M = 30_000;

/** The rental's own station, or when that is withdrawn, the nearest that is open at the time. */
function findOfferingStation(stations: readonly Station[], rental: Rental): Station | undefined {
  const offering = stations.filter(({ serviceCodes }) => serviceCodes.includes(rental.serviceCode));
  return (
    offering.find(({ id }) => id === rental.stationId) ??
    sortStations(offering, rental.pickup).find(
      station =>
        distanceM(station, rental.pickup) <= MAX_STATION_DISTANCE_M &&
        validatePeriod(getPeriod(rental), station, rental.scheduledFor) === null,
    )
  );
}

interface Props {
  rental: Rental;
  onSearch: () => void;
}

/** Other vehicles for the same time and price, when the rental's own is overdue or withdrawn. */
export function ReplacementOffer({ rental, onSearch }: Props): ReactElement {
  const { t } = useTranslation('rental');
  const { quantity } = rental;
  const catalogue = useCatalogue({ staleTime: 0 });
  const station = findOfferingStation(catalogue.data?.stations ?? [], rental);
  const fleet = useFleet(station?.id, rental.serviceCode, dayOf(rental.scheduledFor), rental.id);
  const swap = useRentalCommand('swapRentalVehicle', {
    onSuccess: () => showToast(t('change.done')),
  });
  if (!catalogue.data) return <QueryState query={catalogue} />;
  if (station && !fleet.data) return <QueryState query={fleet} />;

  const offers = groupIdentical(fleet.data ?? [])
    .filter(({ vehicles }) => countAvailable(vehicles, getHeldSpan(rental)) >= quantity)
    .map(({ vehicles }) => vehicles[0])
    .filter(vehicle => canReplace(vehicle, rental))
    .slice(0, MAX_OFFERS);
  if (offers.length === 0) {
    return (
      <>
        <Text tone="muted" align="center">
          {t('replacement.none')}
        </Text>
        <Button
          label={t('replacement.search')}
          icon="search"
          variant="outlined"
          onPress={onSearch}
        />
      </>
    );
  }

  return (
    <Column gap="sm">
      {swap.error && <Banner status="danger" title={errorText(swap.error)} />}
      {offers.map(vehicle => (
        <Card key={vehicle.id}>
          <Column gap="sm">
            <Text variant="strong">{`${vehicle.model} · ${station?.name}`}</Text>
            <VehicleFacts vehicle={vehicle} />
            <Button
              label={t('clash.switchTo', { name: formatRentalName({ vehicle, quantity }) })}
              icon="swap-horizontal"
              variant="outlined"
              busy={swap.isPending && swap.variables.vehicleId === vehicle.id}
              onPress={() => swap.mutate({ bookingId: rental.id, vehicleId: vehicle.id })}
            />
          </Column>
        </Card>
      ))}
    </Column>
  );
}
