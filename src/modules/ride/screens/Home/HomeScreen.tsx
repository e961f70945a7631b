import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Point } from '@domain/shared/geometry';
import { Banner, MapSheet, MapTop, showToast, Text } from '@/components';
import { useMapRoom } from '@/map/useMapRoom';
import { TripMap } from '@/map/TripMap';
import type { MapMarker } from '@/map/types';
import { SavePlaceSheet } from '@/modules/favourites';
import { useOnline } from '@/services/connectionStore';
import { useSession } from '@/modules/auth';
import { useStacked } from '@/theme';
import {
  FavouriteChips,
  RecentPlaces,
  WorthTheTrip,
} from '../../components/Suggestions/Suggestions';
import { useHere, useNamedPoint, useNamedWaypoint } from '../../hooks/useNamedPoint';
import { useSubmitRouteForm } from '../../hooks/useSubmitRouteForm';
import { activateField, createNewTripForm, type RouteForm } from '../../planning/routeForm';
import type { ChosenPlace } from '../../planning/waypoint';
import { setHomePickup, useDraft } from '../../stores/draft';
import { mapScreen } from '../styles';
import { OpenRides } from './OpenRides';
import { PickupLine, WhereTo } from './TripFields';

/** One row of favourite chips at the largest text size. */
const FAVOURITES_HEIGHT = 116;

export function HomeScreen({ slot }: { slot: ReactNode }): ReactElement {
  const { t } = useTranslation('ride');
  const navigation = useNavigation();
  const stacked = useStacked();
  const online = useOnline();
  const room = useMapRoom();
  const name = useSession(state => state.user?.name.split(' ')[0] ?? '');
  const here = useHere();
  const homePickup = useDraft(state => state.homePickup);
  const typedPickup = useNamedWaypoint(homePickup);
  const pickup = typedPickup ?? here;
  const { choose } = useSubmitRouteForm(openSearch);
  const [pressed, setPressed] = useState<Point | null>(null);
  const pressedPlace = useNamedPoint(pressed, 0);

  function openSearch(form: RouteForm): void {
    navigation.navigate('PlaceSearch', { form });
  }

  function goTo(place: ChosenPlace): void {
    choose(createNewTripForm(homePickup), place);
  }

  function locate(): void {
    if (here) setHomePickup(null);
    else showToast(t('home.noPosition'), 'warning', t('home.noPositionHint'));
  }

  const markers: MapMarker[] = [];
  if (here) markers.push({ id: 'me', kind: 'me', point: here, label: t('myPosition') });
  if (typedPickup)
    markers.push({ id: 'pickup', kind: 'pickup', point: typedPickup, label: typedPickup.label });

  const whereTo = <WhereTo onPress={() => openSearch(createNewTripForm(homePickup))} />;
  const greeting = (
    <Text variant="heading" role="heading">
      {t('home.greeting', { name })}
    </Text>
  );

  return (
    <View style={mapScreen}>
      <TripMap
        {...room.map}
        focus={pickup ? [pickup] : []}
        markers={markers}
        onLongPress={setPressed}
        onLocate={locate}
      />
      <MapTop {...room.top}>
        {!online && (
          <Banner
            floating
            status="warning"
            icon="cloud-offline-outline"
            title={t('offline.title')}
            message={stacked ? undefined : t('offline.message')}
          />
        )}
      </MapTop>
      <MapSheet
        {...room.sheet}
        peek={room.tight ? FAVOURITES_HEIGHT : undefined}
        title={room.tight ? whereTo : greeting}
        header={
          <>
            <PickupLine
              pickup={pickup}
              onPress={() => openSearch(activateField(createNewTripForm(homePickup), 0))}
            />
            {!room.tight && whereTo}
          </>
        }
      >
        <FavouriteChips onChoose={goTo} />
        <OpenRides onOpen={ride => navigation.navigate('LiveRide', { bookingId: ride.id })} />
        {slot}
        <RecentPlaces from={pickup} showsTours onChoose={goTo} />
        <WorthTheTrip from={pickup} showsTours onChoose={goTo} />
      </MapSheet>
      <SavePlaceSheet place={pressedPlace} onClose={() => setPressed(null)} />
    </View>
  );
}
