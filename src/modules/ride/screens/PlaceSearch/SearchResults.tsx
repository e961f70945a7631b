import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '@domain/shared/geometry';
import type { FoundPlace } from '@domain/shared/places';
import { Banner, ListGroup, ListRow, LoadingState } from '@/components';
import { PlaceList } from '../../components/PlaceList/PlaceList';
import type { PlaceSearch } from '../../hooks/usePlaceSearch';

interface Props {
  text: string;
  search: PlaceSearch;
  from: Point | null;
  onChoose: (place: FoundPlace) => void;
  /** The rider keeps `text` as the label, and places it on the map. */
  onUseText: () => void;
}

export function SearchResults({ text, search, from, onChoose, onUseText }: Props): ReactElement {
  const { t } = useTranslation(['ride', 'common']);
  const { places, hasExactMatch, server, retry } = search;
  // A house number means a whole address. Any other text may be the start of a listed name.
  const isAddress = /\d/.test(text);
  const typedTextRow = !hasExactMatch && (
    <ListGroup>
      <ListRow
        icon="pin-outline"
        title={t('search.useText', { text })}
        detail={t(
          server === 'answered' && (isAddress || places.length === 0)
            ? 'search.notFound'
            : 'search.placeIt',
        )}
        onPress={onUseText}
      />
    </ListGroup>
  );

  return (
    <>
      {server === 'unreachable' && (
        <Banner
          status="warning"
          icon="cloud-offline-outline"
          title={t('search.unreachable')}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      )}
      {isAddress && typedTextRow}
      {places.length > 0 && <PlaceList places={places} from={from} onChoose={onChoose} />}
      {!isAddress && typedTextRow}
      {places.length === 0 && server === 'waiting' && <LoadingState rows={2} />}
    </>
  );
}
