import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconButton, ListGroup, ListRow, MapSheet, MapTop, Row, Text } from '@/components';
import { useMapRoom } from '@/map/useMapRoom';
import { TripMap } from '@/map/TripMap';
import { CardRow, useCardChoice, PaymentNotice } from '@/modules/payment';
import { useBookings } from '@/modules/booking';
import { useStacked } from '@/theme';
import { useMapRoute } from '../../hooks/useMapRoute';
import { clearDraft, useDraft, type ChosenPlace } from '../../stores/draft';
import { mapScreen } from '../styles';
import { ConfirmBar } from './ConfirmBar';
import { RideDetails } from './RideDetails';
import { ServiceRows } from './ServiceRows';
import { styles } from './styles';
import { useQuote } from './useQuote';
import { NowOrSchedule, ScheduledTime } from './When';

const FOUR_ROWS = 360;
const MIN_LIST_HEIGHT = 120;

export function ServicePickerScreen(): ReactElement | null {
  const pickup = useDraft(state => state.pickup);
  const dropoff = useDraft(state => state.dropoff);
  return pickup && dropoff && <ServicePicker pickup={pickup} dropoff={dropoff} />;
}

function ServicePicker(trip: { pickup: ChosenPlace; dropoff: ChosenPlace }): ReactElement {
  const { t } = useTranslation('ride');
  const navigation = useNavigation();
  const room = useMapRoom();
  const stacked = useStacked();
  const payment = useCardChoice();
  const quote = useQuote(trip.pickup, trip.dropoff, useIsFocused());
  const wanted = useDraft(state => state.serviceCode);
  const unpaid = useBookings(state =>
    Object.values(state.byId).find(each => each.paymentStatus === 'due'),
  );

  const priced = quote.data?.filter(each => each.available) ?? [];
  const option = priced.find(each => each.serviceCode === wanted) ?? priced[0];
  const { pickup, dropoff } = option ?? trip;
  const route = useMapRoute(option);
  const [from, to] = [t('from', { place: pickup.label }), t('to', { place: dropoff.label })];

  const schedule = (): void => navigation.navigate('Schedule');
  const changePlaces = (): void =>
    navigation.navigate('PlaceSearch', {
      end: trip.pickup.inNorway === false ? 'pickup' : 'dropoff',
    });

  function showBooking(bookingId: string): void {
    navigation.navigate('LiveRide', { bookingId }, { pop: true });
    navigation.dispatch(StackActions.popToTop());
    clearDraft();
  }

  // Where height is scarce these two scroll with the rows, unless a card has yet to be added.
  const when = <NowOrSchedule onSchedule={schedule} />;
  const cardIsPinned = !room.tight || !payment.card;

  return (
    <View style={mapScreen}>
      <TripMap
        {...room.map}
        controls={false}
        focus={route?.path ?? [pickup, dropoff]}
        route={route}
        markers={[
          { id: 'pickup', kind: 'pickup', point: pickup, label: from },
          { id: 'dropoff', kind: 'destination', point: dropoff, label: to },
        ]}
      />
      <MapTop {...room.top}>
        <Row>
          <IconButton
            icon="arrow-back"
            variant="floating"
            label={t('back', { ns: 'common' })}
            onPress={navigation.goBack}
          />
          {!stacked && (
            <Card
              variant="floating"
              label={`${from}, ${to}, ${t('picker.changePlaces')}`}
              style={styles.trip}
              onPress={changePlaces}
            >
              {!room.tight && <Text tone="muted">{from}</Text>}
              <Text variant="strong">{to}</Text>
            </Card>
          )}
        </Row>
      </MapTop>
      <MapSheet
        {...room.sheet}
        peek={FOUR_ROWS}
        minPeek={MIN_LIST_HEIGHT}
        title={
          stacked ? (
            <Text variant="strong" role="heading">
              {t('picker.title')}
            </Text>
          ) : (
            when
          )
        }
        footer={
          <ConfirmBar
            trip={trip}
            option={quote.isError ? undefined : option}
            card={payment.card}
            onBooked={showBooking}
            onStaleQuote={() => void quote.refetch()}
          >
            {cardIsPinned && <CardRow {...payment} />}
          </ConfirmBar>
        }
      >
        {unpaid && <PaymentNotice booking={unpaid} />}
        <ScheduledTime onSchedule={schedule} />
        <ServiceRows quote={quote} chosen={option?.serviceCode} onChangePlaces={changePlaces} />
        {stacked && when}
        {room.tight && (
          <ListGroup>
            <ListRow title={to} detail={from} onPress={changePlaces} />
          </ListGroup>
        )}
        {!cardIsPinned && <CardRow {...payment} />}
        {option && <RideDetails option={option} />}
      </MapSheet>
    </View>
  );
}
