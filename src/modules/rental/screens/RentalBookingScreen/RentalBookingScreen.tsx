import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Declaration } from '@domain/rental/licence';
import { dayOf, SECOND } from '@domain/shared/time';
import { EmptyState, Screen, QueryState } from '@/components';
import type { ScreenProps } from '@/navigation/stack';
import { useCardChoice } from '@/modules/payment';
import { useNow } from '@/services/useNow';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useFleet } from '../../hooks/useFleet';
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
  const [groupKey, setGroupKey] = useState(params.groupKey);
  // Kept here, since the form goes while another day or station loads.
  const payment = useCardChoice();
  const [declaration, setDeclaration] = useState<Declaration | null>(null);

  // Unlike browsing, nothing here falls back to another kind, station or time unasked.
  const tariff = catalogue.data?.tariffs.find(({ code }) => code === serviceCode);
  const station = catalogue.data?.stations.find(({ id }) => id === search.stationId);
  const period = { start: search.start ?? params.start, hours: search.hours };
  const day = dayOf(Math.max(period.start, now));
  const fleet = useFleet(station?.id, serviceCode, day);
  const calendar = {
    day,
    vehicles: fleet.data ?? [],
    openingHours: station?.openingHours ?? null,
    now,
  };
  const choice = resolveChoice(calendar, period, groupKey);

  if (!tariff || !station || !choice) {
    const back = { label: t('common:back'), onPress: navigation.goBack };
    return (
      <Screen title={t(`booking.title.${serviceCode}`)} onBack={navigation.goBack}>
        {station && !fleet.data ? (
          <QueryState query={fleet} />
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
      tariff={tariff}
      station={station}
      choice={choice}
      payment={payment}
      declaration={declaration}
      onDeclare={setDeclaration}
      onBack={navigation.goBack}
      onChooseGroup={setGroupKey}
      onChangeStation={() => navigation.navigate('RentalStations')}
      onChangeTime={() =>
        navigation.navigate('RentalTime', { start: period.start, groupKey: choice.group.key })
      }
      onBooked={bookingId => {
        useRentalSearch.setState({ start: null });
        navigation.replace('Rental', { bookingId });
      }}
    />
  );
}
