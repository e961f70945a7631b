import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasEnded, isLiveRide, type Ride } from '@domain/booking/booking';
import { fareChangeText } from '@domain/booking/wording';
import { MINUTE } from '@domain/shared/time';
import {
  Avatar,
  Button,
  Fill,
  ListGroup,
  ListRow,
  LoadingState,
  Row,
  Screen,
  Section,
  Text,
} from '@/components';
import { useFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/useLanguage';
import { FareBreakdown, useBooking } from '@/modules/booking';
import { BookingCard, PaymentNotice } from '@/modules/payment';
import {
  CancelRideSheet,
  RideItinerary,
  RideStatusNotice,
  useBookAgain,
  usePartyFacts,
} from '@/modules/ride';
import type { ScreenProps } from '@/navigation/stack';
import { useNow } from '@/services/useNow';
import { BookingHelp } from './BookingHelp';
import { RatingRow } from './RatingRow';
import { ReceiptRow } from './ReceiptRow';
import { RouteMap } from './RouteMap';
import { tripTime } from './status';
import { TripHeading } from './TripHeading';

export function TripDetailScreen({ navigation, route }: ScreenProps<'TripDetail'>): ReactElement {
  const { t } = useTranslation(['trips', 'ride']);
  const { bookingId } = route.params;
  const ride = useBooking(bookingId);
  const now = useNow(MINUTE);
  const bookAgain = useBookAgain();
  const [cancelling, setCancelling] = useState(false);
  const header = { title: t('detail.title'), onBack: navigation.goBack };
  if (ride?.kind !== 'ride') {
    return (
      <Screen {...header}>
        <LoadingState />
      </Screen>
    );
  }

  const openLiveRide = (): void => navigation.replace('LiveRide', { bookingId });
  const footer = hasEnded(ride) ? (
    <Button icon="repeat" label={t('detail.bookAgain')} onPress={() => bookAgain(ride)} />
  ) : isLiveRide(ride) ? (
    <Button label={t('detail.follow')} onPress={openLiveRide} />
  ) : (
    <Row stacks>
      <Fill>
        <Button variant="outlined" label={t('detail.change')} onPress={openLiveRide} />
      </Fill>
      <Fill>
        <Button
          variant="danger"
          label={t('ride:cancel.action')}
          onPress={() => setCancelling(true)}
        />
      </Fill>
    </Row>
  );

  return (
    <Screen {...header} footer={footer}>
      <TripHeading booking={ride} now={now} />
      <PaymentNotice booking={ride} />
      <RideStatusNotice ride={ride} />
      <LinkedRides ride={ride} onOpen={id => navigation.replace('TripDetail', { bookingId: id })} />
      <RouteMap ride={ride} />
      <Journey ride={ride} now={now} />
      <RatingRow booking={ride} onRate={() => navigation.navigate('RateTrip', { bookingId })} />
      <Fare ride={ride} />
      <ReceiptRow booking={ride} />
      <BookingHelp booking={ride} />
      {cancelling && <CancelRideSheet ride={ride} onClose={() => setCancelling(false)} />}
    </Screen>
  );
}

/** The rides before and after this one, when a driver's cancellation was followed by a replacement. */
function LinkedRides({
  ride,
  onOpen,
}: {
  ride: Ride;
  onOpen: (bookingId: string) => void;
}): ReactElement | null {
  const { t } = useTranslation('trips');
  const { replacement, replacesBookingId } = ride;
  const replacementId = replacement?.status === 'booked' ? replacement.bookingId : null;
  if (!replacementId && !replacesBookingId) return null;
  return (
    <ListGroup>
      {!!replacementId && (
        <ListRow
          icon="swap-horizontal"
          title={t('detail.replacement')}
          onPress={() => onOpen(replacementId)}
        />
      )}
      {!!replacesBookingId && (
        <ListRow
          icon="swap-horizontal"
          title={t('detail.replaces')}
          onPress={() => onOpen(replacesBookingId)}
        />
      )}
    </ListGroup>
  );
}

function Journey({ ride, now }: { ride: Ride; now: number }): ReactElement {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const partyFacts = usePartyFacts(ride);
  const { driver, vehicle, note } = ride;
  const arrivedAt = ride.state === 'completed' ? (ride.completedAt ?? ride.endedAt) : null;
  return (
    <>
      <RideItinerary
        ride={ride}
        pickupDetail={format.dayTime(tripTime(ride), now)}
        destinationDetail={arrivedAt ? format.dayTime(arrivedAt, now) : undefined}
      />
      {partyFacts.length > 0 && <Text tone="muted">{partyFacts.join(' · ')}</Text>}
      {!!note && <Text tone="muted">{`${t('detail.note')}: ${note}`}</Text>}
      {driver && vehicle && (
        <Row gap="md" stacks>
          <Avatar name={driver.name} photoUrl={driver.photoUrl} />
          <Fill>
            <Text variant="strong">{driver.name}</Text>
            <Text tone="muted">{vehicle.model}</Text>
            <Text tone="muted">{vehicle.plateOrName}</Text>
          </Fill>
        </Row>
      )}
    </>
  );
}

function Fare({ ride }: { ride: Ride }): ReactElement | null {
  const { t } = useTranslation('trips');
  const change = fareChangeText(ride, useLanguage());
  if (ride.fareLines.length === 0) return null;
  return (
    <Section divided title={t('detail.fare')}>
      {!!change && <Text>{change}</Text>}
      <FareBreakdown lines={ride.fareLines} />
      <BookingCard booking={ride} />
    </Section>
  );
}
