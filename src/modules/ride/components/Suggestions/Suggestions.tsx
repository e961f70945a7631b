import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '@domain/shared/geometry';
import { toStop } from '@domain/shared/places';
import { sightsNear, translatePlace } from '@geo/device';
import { Chip, ChipRow, Section, TextScaleCap } from '@/components';
import { useLanguage } from '@/i18n/useLanguage';
import { useFavourites } from '@/modules/favourites';
import type { ChosenPlace } from '../../planning/waypoint';
import { useRecentPlaces } from '../../stores/recentPlaces';
import { PlaceList } from '../PlaceList/PlaceList';

const MAX_TOURS = 3;
const MAX_SIGHTS = 3;

interface Props {
  from: Point | null;
  /** A tour sets the whole trip, so it is left out where only one place is being chosen. */
  showsTours: boolean;
  onChoose: (place: ChosenPlace) => void;
}

export function FavouriteChips({ onChoose }: Pick<Props, 'onChoose'>): ReactElement | null {
  const { favourites } = useFavourites();
  if (favourites.length === 0) return null;
  return (
    <TextScaleCap>
      <ChipRow>
        {favourites.map(favourite => (
          // The driver and the receipt get the address, not the rider's own name for it.
          <Chip
            key={favourite.id}
            icon="star"
            label={favourite.label}
            onPress={() => onChoose(toStop({ ...favourite, label: favourite.address }))}
          />
        ))}
      </ChipRow>
    </TextScaleCap>
  );
}

export function RecentPlaces({ from, showsTours, onChoose }: Props): ReactElement | null {
  const { t } = useTranslation('ride');
  const language = useLanguage();
  const stored = useRecentPlaces(state => state.places);
  const places = useMemo(
    () =>
      stored
        .filter(place => showsTours || !place.tour)
        .map(place => translatePlace(place, language)),
    [stored, showsTours, language],
  );
  if (places.length === 0) return null;
  return (
    <Section title={t('recent')}>
      <PlaceList places={places} from={from} onChoose={onChoose} />
    </Section>
  );
}

export function WorthTheTrip({ from, showsTours, onChoose }: Props): ReactElement | null {
  const { t } = useTranslation('ride');
  const language = useLanguage();
  const sights = useMemo(() => {
    const nearby = from ? sightsNear(from, language, Infinity) : [];
    const tours = nearby.filter(place => showsTours && place.tour).slice(0, MAX_TOURS);
    return [...tours, ...nearby.filter(place => !place.tour).slice(0, MAX_SIGHTS)];
  }, [from, showsTours, language]);
  if (sights.length === 0) return null;
  return (
    <Section title={t('home.sights')}>
      <PlaceList places={sights} from={from} onChoose={onChoose} />
    </Section>
  );
}
