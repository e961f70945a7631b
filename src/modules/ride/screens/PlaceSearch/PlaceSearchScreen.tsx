import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '@domain/shared/geometry';
import type { FoundPlace } from '@domain/shared/places';
import {
  Button,
  Chip,
  ChipRow,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  TextScaleCap,
} from '@/components';
import type { ScreenProps } from '@/navigation/stack';
import {
  FavouriteChips,
  RecentPlaces,
  WorthTheTrip,
} from '../../components/Suggestions/Suggestions';
import { useHere } from '../../hooks/useNamedPoint';
import { useSubmitRouteForm } from '../../hooks/useSubmitRouteForm';
import {
  addReturn,
  addStop,
  canAddReturn,
  canAddStop,
  createNewTripForm,
  getFieldRole,
  resolveRoute,
  reverseFields,
} from '../../planning/routeForm';
import type { ChosenPlace } from '../../planning/waypoint';
import { useDraft } from '../../stores/draft';
import { rememberPlace } from '../../stores/recentPlaces';
import { RouteFields } from './RouteFields';
import { SearchResults } from './SearchResults';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';

export function PlaceSearchScreen({
  navigation,
  route: { params },
}: ScreenProps<'PlaceSearch'>): ReactElement {
  const { t } = useTranslation('ride');
  const here = useHere();
  const [givenForm, setGivenForm] = useState(params?.form);
  const [form, setForm] = useState(
    () => givenForm ?? createNewTripForm(useDraft.getState().homePickup),
  );
  // The pin picker hands the form back with one more field filled in.
  if (params && params.form !== givenForm) {
    setGivenForm(params.form);
    setForm(params.form);
  }
  const { submit, choose } = useSubmitRouteForm(setForm);

  function getFieldPoint(index: number): Point | null {
    const value = form.fields.at(index)?.value ?? null;
    return value === 'position' ? here : value;
  }

  const role = getFieldRole(form);
  const isNewRide = form.lockedCount === 0;
  const showsTours = isNewRide && role === 'dropoff';
  const text = form.fields[form.activeIndex]?.text?.trim().replace(/\s+/g, ' ') ?? '';
  const from = role === 'pickup' ? (here ?? getFieldPoint(-1)) : getFieldPoint(0);
  const search = usePlaceSearch(text, from, showsTours);
  const completeRoute = resolveRoute(form, here);

  function openPinPicker(point: Point | null, typedLabel?: string): void {
    const start = point && { lat: point.lat, lng: point.lng };
    navigation.navigate('PinPicker', { form, start, typedLabel });
  }

  function choosePlace(place: ChosenPlace): void {
    choose(form, place);
  }

  function chooseResult(place: FoundPlace): void {
    if (place.match === 'street') return openPinPicker(place, text);
    rememberPlace(place);
    choosePlace(place);
  }

  function chooseExactMatch(): void {
    const [first] = search.places;
    if (first?.match === 'exact' && !first.tour) chooseResult(first);
  }

  return (
    <Screen
      title={t(isNewRide ? 'search.title' : 'change.route')}
      onBack={navigation.goBack}
      action={
        isNewRide && (
          <IconButton
            icon="swap-vertical"
            variant="outlined"
            label={t('search.swap')}
            disabled={!getFieldPoint(-1)}
            onPress={() => submit(reverseFields(form))}
          />
        )
      }
      footer={
        completeRoute && <Button label={t('search.showPrice')} onPress={() => submit(form)} />
      }
    >
      <RouteFields form={form} here={here} onChange={setForm} onEnter={chooseExactMatch} />
      {text !== '' && (
        <SearchResults
          text={text}
          search={search}
          from={from}
          onChoose={chooseResult}
          onUseText={() => openPinPicker(search.pinStart ?? here ?? from, text)}
        />
      )}
      {role === 'pickup' && here && (
        <ListGroup>
          <ListRow
            icon="locate-outline"
            title={t('myPosition')}
            detail={here.label}
            onPress={() => choose(form, 'position')}
          />
        </ListGroup>
      )}
      <TextScaleCap>
        <ChipRow>
          <Chip
            icon="map-outline"
            label={t('search.onMap')}
            onPress={() => openPinPicker(getFieldPoint(form.activeIndex) ?? from)}
          />
          {text === '' && canAddStop(form) && (
            <Chip icon="add" label={t('search.addStop')} onPress={() => setForm(addStop(form))} />
          )}
          {completeRoute && canAddReturn(form, completeRoute) && (
            <Chip
              icon="repeat"
              label={t('search.addReturn')}
              onPress={() => setForm(addReturn(form))}
            />
          )}
        </ChipRow>
      </TextScaleCap>
      {text === '' && (
        <>
          <FavouriteChips onChoose={choosePlace} />
          <RecentPlaces from={from} showsTours={showsTours} onChoose={choosePlace} />
          {role !== 'pickup' && (
            <WorthTheTrip from={from} showsTours={showsTours} onChoose={choosePlace} />
          )}
        </>
      )}
    </Screen>
  );
}
