import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, MapSheet, MapTop, Text } from '@/components';
import { useHeight } from '@/components/hooks/useHeight';
import { useMapRoom } from '@/map/useMapRoom';
import { useBookings } from '@/modules/booking';
import { CardRow, PaymentNotice, useCardChoice } from '@/modules/payment';
import { spacing, useStacked } from '@/theme';
import { ItineraryMap } from '../../components/ItineraryMap/ItineraryMap';
import { useNamedRoute } from '../../hooks/useNamedPoint';
import type { Draft } from '../../planning/draft';
import { activateField, addStop, createDraftForm } from '../../planning/routeForm';
import { buildItinerary } from '../../planning/serviceRows';
import { flattenRoute } from '../../planning/waypoint';
import { clearDraft, useDraft } from '../../stores/draft';
import { ConfirmBar } from './ConfirmBar';
import { NoteSheet } from './NoteSheet';
import { PartySheet } from './PartySheet';
import { PriceSheet } from './PriceSheet';
import { RideControls, RideDetailRows, type DetailSheet } from './RideControls';
import { ServiceRows } from './ServiceRows';
import { useStyles } from './styles';
import { TripHeader } from './TripHeader';
import { useFollowRider } from './useFollowRider';
import { useServiceChoice } from './useServiceChoice';

/** Also kept while the prices load, so that the sheet and the map stay still when they come. */
const FOUR_ROWS_HEIGHT = 268;
const MIN_LIST_HEIGHT = 120;

export function ServicePickerScreen(): ReactElement | null {
  const draft = useDraft(state => state.draft);
  // The key gives each trip its own card choice and booking id.
  return draft && <ServicePicker key={draft.id} draft={draft} />;
}

function ServicePicker({ draft }: { draft: Draft }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('ride');
  const navigation = useNavigation();
  const room = useMapRoom();
  const isStacked = useStacked();
  const payment = useCardChoice();
  const unpaid = useBookings(({ byId }) =>
    Object.values(byId).find(({ paymentStatus }) => paymentStatus === 'due'),
  );
  const [rowsHeight, measureRows] = useHeight();
  const [selectedRow, setSelectedRow] = useState<ComponentRef<typeof View> | null>(null);
  const [openSheet, setOpenSheet] = useState<DetailSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  useFollowRider();
  const places = useNamedRoute(draft.route);
  const choice = useServiceChoice(draft);
  const { option } = choice;
  const itinerary = buildItinerary(places, option);

  function changePlaces(): void {
    const form = createDraftForm(draft.route);
    const outsideIndex = flattenRoute(places).findIndex(({ inNorway }) => inNorway === false);
    navigation.navigate('PlaceSearch', {
      form: outsideIndex === -1 ? form : activateField(form, outsideIndex),
    });
  }

  function showBooking(bookingId: string): void {
    navigation.navigate('LiveRide', { bookingId }, { pop: true });
    navigation.dispatch(StackActions.popToTop());
    clearDraft();
  }

  const controls = (
    <RideControls
      draft={draft}
      onSchedule={() => navigation.navigate('Schedule', { scheduledFor: draft.scheduledFor })}
      onOpenSheet={setOpenSheet}
    />
  );

  return (
    <View style={styles.screen}>
      <ItineraryMap
        itinerary={itinerary}
        option={option}
        isPricing={choice.status === 'pricing'}
        insets={room.map.insets}
      />
      <MapTop {...room.top}>
        <TripHeader
          itinerary={itinerary}
          tour={draft.tour}
          isTight={room.tight}
          onBack={navigation.goBack}
          onPress={changePlaces}
        />
      </MapTop>
      <MapSheet
        {...room.sheet}
        peek={Math.max(rowsHeight, FOUR_ROWS_HEIGHT) + spacing.md}
        minPeek={MIN_LIST_HEIGHT}
        keptInView={selectedRow}
        title={
          isStacked ? (
            <Text variant="strong" role="heading">
              {t('picker.title')}
            </Text>
          ) : (
            controls
          )
        }
        footer={
          <ConfirmBar
            draft={draft}
            itinerary={itinerary}
            choice={choice}
            payment={payment}
            hasPaymentDue={unpaid !== undefined}
            onBooked={showBooking}
          />
        }
      >
        <View onLayout={measureRows}>
          <Column gap="sm">
            {unpaid && <PaymentNotice booking={unpaid} />}
            <ServiceRows
              choice={choice}
              scheduledFor={draft.scheduledFor}
              selectedRowRef={setSelectedRow}
              onChangePlaces={changePlaces}
            />
          </Column>
        </View>
        {isStacked && controls}
        {isStacked && payment.card && <CardRow {...payment} />}
        <RideDetailRows
          draft={draft}
          option={option}
          itinerary={room.tight ? itinerary : null}
          onChangePlaces={changePlaces}
          onAddStop={() =>
            navigation.navigate('PlaceSearch', { form: addStop(createDraftForm(draft.route)) })
          }
          onOpenSheet={setOpenSheet}
        />
      </MapSheet>
      {openSheet === 'party' && <PartySheet party={draft} onClose={closeSheet} />}
      {openSheet === 'note' && <NoteSheet note={draft.note} onClose={closeSheet} />}
      {openSheet === 'price' && option && (
        <PriceSheet itinerary={itinerary} option={option} onClose={closeSheet} />
      )}
    </View>
  );
}
