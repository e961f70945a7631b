import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '@domain/shared/geometry';
import { sightsNear } from '@geo/device';
import { Chip, ChipRow, Section, TextScaleCap } from '@/components';
import { useLanguage } from '@/i18n/useLanguage';
import { useFavourites } from '@/modules/favourites';
import type { ChosenPlace } from '../../stores/draft';
import { useRecentPlaces } from '../../stores/recentPlaces';
import { PlaceList } from '../PlaceList/PlaceList';

const SIGHTS_SHOWN = 3;

interface Props {
  from: Point | null;
  onChoose: (place: ChosenPlace) => void;
}

export function FavouriteChips({ onChoose }: Pick<Props, 'onChoose'>): ReactElement | null {
  const { favourites } = useFavourites();
  if (favourites.length === 0) return null;
  return (
    <TextScaleCap>
      <ChipRow>
        {favourites.map(({ id, label, address, lat, lng }) => (
          // The driver and the receipt get the address, not the rider's own name for it.
          <Chip
            key={id}
            icon="star"
            label={label}
            onPress={() => onChoose({ label: address, lat, lng })}
          />
        ))}
      </ChipRow>
    </TextScaleCap>
  );
}

export function RecentPlaces({ from, onChoose }: Props): ReactElement | null {
  const { t } = useTranslation('ride');
  const places = useRecentPlaces(state => state.places);
  if (places.length === 0) return null;
  return (
    <Section title={t('recent')}>
      <PlaceList places={places} from={from} onChoose={onChoose} />
    </Section>
  );
}

export function WorthTheTrip({ from, onChoose }: Props): ReactElement | null {
  const { t } = useTranslation('ride');
  const language = useLanguage();
  const sights = useMemo(
    () => (from ? sightsNear(from, language, SIGHTS_SHOWN) : []),
    [from, language],
  );
  if (sights.length === 0) return null;
  return (
    <Section title={t('home.sights')}>
      <PlaceList places={sights} from={from} onChoose={onChoose} />
    </Section>
  );
}
