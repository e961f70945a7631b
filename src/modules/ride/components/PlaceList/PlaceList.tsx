import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { distanceM, type Point } from '@domain/shared/geometry';
import type { FoundPlace, PlaceKind } from '@domain/shared/places';
import { IconButton, ListGroup, ListRow, TextScaleCap, type IconName } from '@/components';
import { useFormat } from '@/i18n/format';
import { refusalText } from '@/i18n/errors';
import { useFavourites } from '@/modules/favourites';

/** Beyond this, one syllable of a place name can be wider than a small phone. */
const MAX_TEXT_SCALE = 3;

const ICONS: Record<PlaceKind, IconName> = {
  town: 'business-outline',
  district: 'grid-outline',
  village: 'home-outline',
  airport: 'airplane-outline',
  station: 'train-outline',
  harbour: 'boat-outline',
  sight: 'camera-outline',
  hotel: 'bed-outline',
  restaurant: 'restaurant-outline',
  street: 'trail-sign-outline',
  address: 'location-outline',
};

function getIcon({ inNorway, tour, kind }: FoundPlace): IconName {
  if (!inNorway) return 'earth-outline';
  return tour ? 'boat' : ICONS[kind];
}

interface Props {
  places: readonly FoundPlace[];
  /** Distances are measured from here. */
  from: Point | null;
  onChoose: (place: FoundPlace) => void;
}

export function PlaceList({ places, from, onChoose }: Props): ReactElement {
  const { t } = useTranslation('ride');
  const format = useFormat();
  const { isStarred, toggleStar } = useFavourites();

  function starFor(place: FoundPlace): ReactElement {
    const starred = isStarred(place);
    return (
      <IconButton
        icon={starred ? 'star' : 'star-outline'}
        tone={starred ? 'star' : 'muted'}
        label={t(starred ? 'search.unstar' : 'search.star', { place: place.label })}
        onPress={() => toggleStar(place)}
      />
    );
  }

  return (
    <TextScaleCap max={MAX_TEXT_SCALE}>
      <ListGroup>
        {places.map(place => (
          <ListRow
            key={`${place.label} ${place.lat},${place.lng}`}
            icon={getIcon(place)}
            title={place.label}
            detail={[
              place.tour && t('search.tour'),
              place.municipality,
              from && format.distance(distanceM(from, place)),
            ]
              .filter(Boolean)
              .join(' · ')}
            description={place.match === 'street' ? t('search.numberNotMapped') : place.line}
            badge={
              place.inNorway
                ? undefined
                : { label: refusalText('outside_service_area'), status: 'danger' }
            }
            trailing={place.inNorway && !place.tour && place.match !== 'street' && starFor(place)}
            onPress={() => onChoose(place)}
          />
        ))}
      </ListGroup>
    </TextScaleCap>
  );
}
