import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoundPlace } from '@domain/shared/places';
import { Column, IconButton, ListGroup, ListRow, Screen, TextScaleCap } from '@/components';
import type { ScreenProps } from '@/navigation/stack';
import { HEADER_TEXT_SCALE } from '@/theme';
import {
  FavouriteChips,
  RecentPlaces,
  WorthTheTrip,
} from '../../components/Suggestions/Suggestions';
import { useChoosePlace } from '../../hooks/useChoosePlace';
import { useHere } from '../../hooks/useNamedPoint';
import { useDraft, type ChosenPlace, type End } from '../../stores/draft';
import { rememberPlace } from '../../stores/recentPlaces';
import { EndField } from './EndField';
import { SearchResults } from './SearchResults';
import { usePlaceSearch } from './usePlaceSearch';

const ENDS = ['pickup', 'dropoff'] as const;

export function PlaceSearchScreen({ navigation, route }: ScreenProps<'PlaceSearch'>): ReactElement {
  const { t } = useTranslation('ride');
  const { end } = route.params;
  const here = useHere();
  const draft = useDraft();
  const trip = { pickup: draft.pickup ?? here, dropoff: draft.dropoff };
  const choosePlace = useChoosePlace(here);
  const [typed, setTyped] = useState<string | null>(null);
  const text = typed?.trim() ?? '';
  const from = end === 'pickup' ? (here ?? trip.dropoff) : trip.pickup;
  const search = usePlaceSearch(text, from);

  function edit(next: End): void {
    setTyped(null);
    navigation.setParams({ end: next });
  }

  function choose(place: ChosenPlace | null): void {
    const missing = choosePlace(end, place);
    if (missing) edit(missing);
  }

  function chooseResult(place: FoundPlace): void {
    rememberPlace(place);
    choose(place);
  }

  function swap(): void {
    useDraft.setState({ dropoff: trip.pickup });
    const missing = choosePlace('pickup', trip.dropoff);
    if (missing) edit(missing);
  }

  return (
    <Screen
      title={t('search.title')}
      onBack={navigation.goBack}
      action={
        <IconButton
          icon="swap-vertical"
          variant="outlined"
          label={t('search.swap')}
          disabled={!trip.dropoff}
          onPress={swap}
        />
      }
    >
      {/* Capped, so that the first result is visible while typing. */}
      <TextScaleCap max={HEADER_TEXT_SCALE}>
        <Column gap="sm">
          {ENDS.map(each => (
            <EndField
              key={each}
              end={each}
              place={trip[each]}
              active={each === end}
              typed={each === end ? typed : null}
              onType={setTyped}
              onActivate={() => edit(each)}
            />
          ))}
        </Column>
      </TextScaleCap>
      {text !== '' && <SearchResults search={search} from={from} onChoose={chooseResult} />}
      <ListGroup>
        {end === 'pickup' && here && (
          <ListRow
            icon="locate-outline"
            title={t('myPosition')}
            detail={here.label}
            onPress={() => choose(null)}
          />
        )}
        <ListRow
          icon="map-outline"
          title={t('search.onMap')}
          onPress={() => {
            setTyped(null);
            navigation.navigate('PinPicker', { end });
          }}
        />
      </ListGroup>
      {text === '' && (
        <>
          <FavouriteChips onChoose={choose} />
          <RecentPlaces from={from} onChoose={choose} />
          {end === 'dropoff' && <WorthTheTrip from={from} onChoose={choose} />}
        </>
      )}
    </Screen>
  );
}
