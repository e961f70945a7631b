import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasEnded, isLiveRide, type Ride } from '@domain/booking/booking';
import { HOUR, MINUTE } from '@domain/shared/time';
import { fareChangeText } from '@domain/booking/wording';
import {
  Avatar,
  Banner,
  Button,
  Fill,
  LoadingState,
  Row,
  Screen,
  Section,
  StopsTimeline,
  Text,
} from '@/components';
import { useFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/useLanguage';
import { FareBreakdown, useBooking } from '@/modules/booking';
import {
  BookAgainButton,
  CancelRideSheet,
  crewOf,
  useEndingWords,
  toServicePicker,
} from '@/modules/ride';
import type { ScreenProps } from '@/navigation/stack';
import { useNow } from '@/services/useNow';
import { PaymentNotice } from '@/modules/payment';
import { RatingRow } from './RatingRow';
import { ReceiptRow } from './ReceiptRow';
import { RouteMap } from './RouteMap';
import { tripTime } from './status';
import { TripHeading } from './TripHeading';

/** Later on, a stray tap would book a ride that nobody is waiting for. */
const TRY_AGAIN_WITHIN = HOUR;

export function TripDetailScreen({ navigation, route }: ScreenProps<'TripDetail'>): ReactElement {
  const { t } = useTranslation(['trips', 'ride']);
  const { bookingId } = route.params;
  const ride = useBooking(bookingId);
  const now = useNow(MINUTE);
  const [cancelling, setCancelling] = useState(false);
  const header = { title: t('detail.title'), onBack: navigation.goBack };
  if (ride?.kind !== 'ride') {
    return (
      <Screen {...header}>
        <LoadingState />
      </Screen>
    );
  }

  const follow = (id: string): void => navigation.replace('LiveRide', { bookingId: id });
  const fellThrough = ride.state === 'no_driver' || ride.state === 'cancelled_by_driver';
  const canTryAgain =
    fellThrough && now - Math.max(ride.endedAt ?? 0, tripTime(ride)) < TRY_AGAIN_WITHIN;
  const footer =
    ride.state === 'scheduled' ? (
      <Button
        variant="danger"
        label={t('ride:cancel.action')}
        onPress={() => setCancelling(true)}
      />
    ) : isLiveRide(ride) ? (
      <Button label={t('detail.follow')} onPress={() => follow(bookingId)} />
    ) : (
      canTryAgain && (
        <BookAgainButton
          ride={ride}
          onBooked={follow}
          onReview={() => navigation.dispatch(toServicePicker())}
        />
      )
    );

  return (
    <Screen {...header} footer={footer}>
      <TripHeading booking={ride} now={now} />
      <PaymentNotice booking={ride} />
      {ride.state === 'scheduled' && <Banner title={t(`ride:${crewOf(ride)}.notReserved`)} />}
      {hasEnded(ride) && ride.state !== 'completed' && <Ending ride={ride} />}
      <RouteMap ride={ride} />
      <Journey ride={ride} now={now} />
      <RatingRow booking={ride} onRate={() => navigation.navigate('RateTrip', { bookingId })} />
      <Fare ride={ride} />
      <ReceiptRow booking={ride} />
      {cancelling && <CancelRideSheet ride={ride} onClose={() => setCancelling(false)} />}
    </Screen>
  );
}

function Ending({ ride }: { ride: Ride }): ReactElement {
  return <Text>{useEndingWords(ride).message}</Text>;
}

function Journey({ ride, now }: { ride: Ride; now: number }): ReactElement {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const { driver, vehicle, endedAt, note } = ride;
  return (
    <>
      <StopsTimeline
        pickup={ride.pickup.label}
        pickupDetail={format.dayTime(tripTime(ride), now)}
        destination={ride.dropoff.label}
        destinationDetail={
          ride.state === 'completed' && endedAt ? format.dayTime(endedAt, now) : undefined
        }
      />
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
    </Section>
  );
}
