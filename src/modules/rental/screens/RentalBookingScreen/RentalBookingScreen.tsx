import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ALWAYS_OPEN } from '@domain/rental/station';
import { dayOf, SECOND } from '@domain/shared/time';
import { EmptyState, Screen, QueryState } from '@/components';
import type { ScreenProps } from '@/navigation/stack';
import { useConfirmBooking } from '@/modules/booking';
import { useCardChoice } from '@/modules/payment';
import { useNow } from '@/services/useNow';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useFleet } from '../../hooks/useFleet';
import { useRefreshRentals } from '../../hooks/useRentalCommand';
import { createSelection } from '../../selection';
import { useRentalSearch } from '../../stores';
import { BookingForm } from './BookingForm';
import { resolveChoice } from './choice';

export function RentalBookingScreen({
  navigation,
  route: { params },
}: ScreenProps<'RentalBooking'>): ReactElement {
  const { t } = useTranslation(['rental', 'common']);
  const { serviceCode } = params;
  const catalogue = useCatalogue();
  const now = useNow(15 * SECOND);
  const search = useRentalSearch();
  // Kept here, since the form goes while another day or station loads.
  const payment = useCardChoice();
  const [selection, setSelection] = useState(params.selection);
  const [quantity, setQuantity] = useState(params.quantity ?? 1);
  const [declaration, setDeclaration] = useState(params.declaration ?? null);
  const booking = useConfirmBooking('confirmRental', {
    onSettled: useRefreshRentals(),
    onBooked: bookingId => navigation.replace('Rental', { bookingId }),
  });

  // Unlike browsing, nothing here falls back to another kind, station or time unasked.
  const tariff = catalogue.data?.tariffs.find(({ code }) => code === serviceCode);
  const station = catalogue.data?.stations.find(({ id }) => id === search.stationId);
  const period = { start: search.start ?? params.start, hours: search.hours };
  const day = dayOf(Math.max(period.start, now));
  const fleet = useFleet(station?.id, serviceCode, day);
  const calendar = {
    day,
    vehicles: fleet.data ?? [],
    quantity,
    station: station ?? ALWAYS_OPEN,
    now,
  };
  const choice = resolveChoice(calendar, period, selection);

  if (!tariff || !station || !choice) {
    const back = { label: t('common:back'), onPress: navigation.goBack };
    return (
      <Screen title={t(`booking.title.${serviceCode}`)} onBack={navigation.goBack}>
        {!catalogue.data || (station && !fleet.data) ? (
          <QueryState query={catalogue.data ? fleet : catalogue} />
        ) : (
          <EmptyState
            icon="location-outline"
            title={t(`noneAt.${serviceCode}`)}
            message={t('tryAnother')}
            action={back}
          />
        )}
      </Screen>
    );
  }

  return (
    <BookingForm
      // Another station starts at the top of the page, where a replaced vehicle is explained.
      key={station.id}
      tariff={tariff}
      station={station}
      choice={choice}
      payment={payment}
      booking={booking}
      declaration={declaration}
      onDeclare={setDeclaration}
      onBack={navigation.goBack}
      onChooseGroup={({ key, vehicles }) => setSelection(createSelection(key, vehicles[0]))}
      onChangeQuantity={setQuantity}
      onChangeStation={() => navigation.navigate('RentalStations')}
      onChangeTime={() =>
        navigation.navigate('RentalTime', {
          start: period.start,
          groupKey: choice.group.key,
          quantity,
        })
      }
      onChangeRental={bookingId => navigation.replace('RentalChange', { bookingId })}
    />
  );
}
