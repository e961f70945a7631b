import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { isLiveRide, type Booking } from '@domain/booking/booking';
import { MINUTE } from '@domain/shared/time';
import {
  Banner,
  Button,
  Column,
  EmptyState,
  Screen,
  Segmented,
  TextScaleCap,
  Failure,
  UnloadedList,
} from '@/components';
import { useNow } from '@/services/useNow';
import { rememberBookings } from '@/modules/booking';
import { useOnline } from '@/services/connectionStore';
import { useStyles } from './styles';
import { TripCard } from './TripCard';
import { useTrips } from '../hooks/useTrips';

const TABS = ['upcoming', 'past'] as const;
const EMPTY_ICONS = { upcoming: 'calendar-outline', past: 'receipt-outline' } as const;

export function TripsScreen(): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const online = useOnline();
  const now = useNow(MINUTE);
  const { loaded, more, ...trips } = useTrips();
  const [chosenTab, chooseTab] = useState<(typeof TABS)[number]>();
  const onlyPast = trips.upcoming.length === 0 && trips.past.length > 0;
  const tab = chosenTab ?? (onlyPast ? 'past' : 'upcoming');

  function open(booking: Booking): void {
    // The next screen reads the booking from there, which lets it open offline too.
    rememberBookings([booking]);
    const rideScreen = isLiveRide(booking) ? 'LiveRide' : 'TripDetail';
    navigation.navigate(booking.kind === 'rental' ? 'Rental' : rideScreen, {
      bookingId: booking.id,
    });
  }

  const header = (
    <Column>
      <TextScaleCap>
        <Segmented
          label={t('title')}
          options={TABS.map(value => ({ value, label: t(`${value}.tab`) }))}
          value={tab}
          onChange={chooseTab}
        />
      </TextScaleCap>
      {!online && loaded && (
        <Banner status="warning" icon="cloud-offline-outline" title={t('offline')} />
      )}
    </Column>
  );
  const empty = (
    <EmptyState
      icon={EMPTY_ICONS[tab]}
      title={t(`${tab}.emptyTitle`)}
      message={t(`${tab}.emptyMessage`)}
      action={{ label: t('book'), onPress: () => navigation.navigate('Tabs', { screen: 'Rides' }) }}
    />
  );
  const footer = more && (
    <Column>
      <Failure error={more.error} />
      <Button
        variant="outlined"
        label={t('common:showMore')}
        disabled={!online}
        busy={more.busy}
        onPress={more.load}
      />
    </Column>
  );

  return (
    <Screen title={t('title')} scroll={false}>
      <FlatList
        data={trips[tab]}
        renderItem={({ item }) => <TripCard booking={item} now={now} onPress={() => open(item)} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListEmptyComponent={loaded ? empty : <UnloadedList list="trips" />}
        ListFooterComponent={tab === 'past' ? footer : null}
      />
    </Screen>
  );
}
