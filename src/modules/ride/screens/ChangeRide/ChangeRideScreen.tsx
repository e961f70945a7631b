import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatCard } from '@domain/account/card';
import type { Ride } from '@domain/booking/booking';
import { MINUTE } from '@domain/shared/time';
import {
  Banner,
  Button,
  Card,
  Divider,
  LabelValue,
  LoadingState,
  Screen,
  showToast,
  Text,
  TextScaleCap,
  FieldError,
} from '@/components';
import { useFormat } from '@/i18n/format';
import { useBooking } from '@/modules/booking';
import type { ScreenProps } from '@/navigation/stack';
import { useNow } from '@/services/useNow';
import { HEADER_TEXT_SCALE } from '@/theme';
import { ItineraryMap } from '../../components/ItineraryMap/ItineraryMap';
import { RideItinerary } from '../../components/RideItinerary/RideItinerary';
import { useRideChange } from './useRideChange';

const styles = StyleSheet.create({ map: { height: 200 } });

/** Shows the new price of a change, which happens only on Confirm. */
export function ChangeRideScreen(props: ScreenProps<'ChangeRide'>): ReactElement {
  const ride = useBooking(props.route.params.bookingId);
  if (ride?.kind === 'ride') return <ChangeRide {...props} ride={ride} />;
  return (
    <Screen onBack={props.navigation.goBack}>
      <LoadingState />
    </Screen>
  );
}

function ChangeRide({
  navigation,
  route: { params },
  ride,
}: ScreenProps<'ChangeRide'> & { ride: Ride }): ReactElement {
  const { t } = useTranslation(['ride', 'common']);
  const format = useFormat();
  const now = useNow(MINUTE);
  const change = useRideChange(ride, params, () => {
    showToast(t('change.done'));
    navigation.popTo('LiveRide', { bookingId: ride.id });
  });
  const { option, itinerary, obstacle, offeredQuay } = change;
  const { route, scheduledFor = ride.scheduledFor } = params;
  const price = option && format.money(option.fare.totalOre);

  function getRemedy(): { label: string; onPress: () => void } | undefined {
    if (offeredQuay && route) {
      return {
        label: t('picker.offerToQuay', { quay: offeredQuay.label }),
        onPress: () => navigation.setParams({ route: { ...route, dropoff: offeredQuay } }),
      };
    }
    return change.retryQuote && { label: t('common:retry'), onPress: change.retryQuote };
  }

  return (
    <Screen
      title={t('change.title')}
      onBack={navigation.goBack}
      footer={
        <TextScaleCap max={HEADER_TEXT_SCALE}>
          {!!change.errorMessage && <FieldError message={change.errorMessage} />}
          <Button
            label={t('change.confirm')}
            detail={
              price
                ? t('change.total', { price })
                : t(obstacle ? 'confirm.no_price' : 'confirm.pricing')
            }
            disabled={!option}
            busy={change.isBusy}
            onPress={change.confirm}
          />
        </TextScaleCap>
      }
    >
      {!!obstacle && <Banner status="danger" title={obstacle} action={getRemedy()} />}
      {!!price && (
        <Card variant="tinted">
          <LabelValue label={t('change.bookedPrice')} value={format.money(ride.quoteOre)} />
          <LabelValue total label={t('change.newPrice')} value={price} />
          {ride.card && <LabelValue label={t('change.card')} value={formatCard(ride.card)} />}
        </Card>
      )}
      <Card flush style={styles.map}>
        <ItineraryMap itinerary={itinerary} option={option} isPricing={!option && !obstacle} />
      </Card>
      <RideItinerary
        ride={{ ...ride, ...itinerary }}
        pickupDetail={scheduledFor === null ? undefined : format.dayTime(scheduledFor, now)}
      />
      <Divider />
      <Text tone="muted">{t('change.terms')}</Text>
      {ride.reservation && (
        <Text tone="muted">{t('change.reservation', { name: ride.reservation.driver.name })}</Text>
      )}
    </Screen>
  );
}
