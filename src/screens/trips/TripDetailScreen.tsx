import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isLiveRide, type Ride } from '../../../domain/booking';
import { MINUTE } from '../../../domain/time';
import { fareChangeText } from '../../../domain/wording';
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
} from '../../components';
import { useFormat } from '../../helpers/format';
import { useLanguage } from '../../helpers/useLanguage';
import { FareBreakdown } from '../../modules/booking/components/FareBreakdown/FareBreakdown';
import type { ScreenProps } from '../../navigation/stack';
import { useNow } from '../../services/useNow';
import { useBooking } from '../../stores/bookings';
import { PaymentNotice } from '../payment/PaymentNotice';
import { RatingRow } from './RatingRow';
import { ReceiptRow } from './ReceiptRow';
import { RouteMap } from './RouteMap';
import { tripTime } from './status';
import { TripHeading } from './TripHeading';

export function TripDetailScreen({ navigation, route }: ScreenProps<'TripDetail'>): ReactElement {
  const { t } = useTranslation('trips');
  const { bookingId } = route.params;
  const ride = useBooking(bookingId);
  const now = useNow(MINUTE);
  const header = { title: t('detail.title'), onBack: navigation.goBack };
  if (ride?.kind !== 'ride') {
    return (
      <Screen {...header}>
        <LoadingState />
      </Screen>
    );
  }

  const footer = isLiveRide(ride) && (
    <Button
      label={t('detail.follow')}
      onPress={() => navigation.navigate('LiveRide', { bookingId })}
    />
  );

  return (
    <Screen {...header} footer={footer}>
      <TripHeading booking={ride} now={now} />
      <PaymentNotice booking={ride} />
      {ride.state === 'scheduled' && <Banner title={t('detail.noDriverYet')} />}
      <RouteMap ride={ride} />
      <Journey ride={ride} now={now} />
      <RatingRow booking={ride} onRate={() => navigation.navigate('RateTrip', { bookingId })} />
      <Fare ride={ride} />
      <ReceiptRow booking={ride} />
    </Screen>
  );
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
            <Text tone="muted">{`${vehicle.model}, ${vehicle.plateOrName}`}</Text>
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
