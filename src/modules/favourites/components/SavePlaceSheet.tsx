import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { freeLabel } from '@domain/account/favourites';
import { LabelSheet } from './LabelSheet';
import { addFavourite, useFavourites, type Starrable } from '../hooks/useFavourites';

interface Props {
  /** Null keeps the sheet closed. */
  place: Starrable | null;
  onClose: () => void;
}

/** Lets the rider name a point on the map and keep it. */
export function SavePlaceSheet({ place, onClose }: Props): ReactElement | null {
  const { t } = useTranslation('favourites');
  const { favourites } = useFavourites();
  return (
    place && (
      <LabelSheet
        title={t('saveTitle')}
        address={place.label}
        label={freeLabel(favourites, place.label)}
        onSave={label => addFavourite(place, label)}
        onClose={onClose}
      />
    )
  );
}
