import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasEnded, type Rental } from '@domain/booking/booking';
import { serviceName } from '@domain/booking/wording';
import { getBookedPoolKey } from '@domain/rental/availability';
import { soonestStart } from '@domain/rental/period';
import { ALWAYS_OPEN } from '@domain/rental/station';
import { Banner, LoadingState, OfflineState, Screen } from '@/components';
import { useLanguage } from '@/i18n/useLanguage';
import type { ScreenProps } from '@/navigation/stack';
import { PaymentNotice } from '@/modules/payment';
import { useBooking } from '@/modules/booking';
import { BookingHelp } from '@/modules/trips';
import { useOnline } from '@/services/connectionStore';
import { serverNow } from '@/services/serverClock';
import { useCatalogue } from '../../hooks/useCatalogue';
import { createSelection } from '../../selection';
import { useRentalSearch } from '../../stores';
import { ActiveActions, ActiveRental, RentalSafetySheet } from './ActiveRental';
import { ConfirmedRental } from './ConfirmedRental';
import { EndedRental } from './EndedRental';
import { ExtendSheet } from './ExtendSheet';

/** A booked rental through its whole life. */
export function RentalScreen({ navigation, route }: ScreenProps<'Rental'>): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const rental = useBooking(bookingId);
  const language = useLanguage();
  const catalogue = useCatalogue();
  const online = useOnline();
  const [helping, setHelping] = useState(false);
  // The sheet belongs to the length it was opened at, so it closes even if the reply is lost.
  const [extendingFrom, setExtendingFrom] = useState<number | null>(null);
  if (rental?.kind !== 'rental') {
    return (
      <Screen onBack={navigation.goBack}>{online ? <LoadingState /> : <OfflineState />}</Screen>
    );
  }

  const extend = (): void => setExtendingFrom(rental.rentalHours);

  function searchAtSameTime({ serviceCode, stationId, scheduledFor, rentalHours }: Rental): void {
    // A start that has passed gives way to the soonest, as on the Rentals tab.
    useRentalSearch.setState({ serviceCode, stationId, hours: rentalHours, start: scheduledFor });
    navigation.popTo('Tabs', { screen: 'Rentals' });
  }

  function rentAgain(past: Rental): void {
    const { serviceCode, stationId, rentalHours: hours, quantity, declaration } = past;
    const station = catalogue.data?.stations.find(({ id }) => id === stationId);
    const start = soonestStart(hours, station ?? ALWAYS_OPEN, serverNow());
    const selection = createSelection(getBookedPoolKey(past), past.vehicle);
    useRentalSearch.setState({ serviceCode, stationId, hours, start: null });
    navigation.replace('RentalBooking', { serviceCode, start, selection, quantity, declaration });
  }

  return (
    <Screen
      // Each state starts at the top of the page.
      key={rental.state}
      title={serviceName(rental.serviceCode, language)}
      onBack={navigation.goBack}
      footer={
        rental.state === 'active' && (
          <ActiveActions onSafety={() => setHelping(true)} onExtend={extend} />
        )
      }
    >
      {!online && !hasEnded(rental) && (
        <Banner status="warning" icon="cloud-offline-outline" title={t('reconnecting')} />
      )}
      <PaymentNotice booking={rental} />
      {rental.state === 'confirmed' && (
        <ConfirmedRental
          rental={rental}
          onChange={() => navigation.navigate('RentalChange', { bookingId })}
          onSearch={() => searchAtSameTime(rental)}
        />
      )}
      {rental.state === 'active' && <ActiveRental rental={rental} />}
      {hasEnded(rental) && (
        <EndedRental
          rental={rental}
          onRate={() => navigation.navigate('RateTrip', { bookingId })}
          onRentAgain={() => rentAgain(rental)}
        />
      )}
      <BookingHelp booking={rental} />
      {helping && <RentalSafetySheet rental={rental} onClose={() => setHelping(false)} />}
      {extendingFrom === rental.rentalHours && !hasEnded(rental) && (
        <ExtendSheet rental={rental} onClose={() => setExtendingFrom(null)} />
      )}
    </Screen>
  );
}
