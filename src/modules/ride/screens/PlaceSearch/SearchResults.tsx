import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '@domain/shared/geometry';
import type { FoundPlace } from '@domain/shared/places';
import { Banner, EmptyState, LoadingState } from '@/components';
import { PlaceList } from '../../components/PlaceList/PlaceList';
import type { PlaceSearch } from './usePlaceSearch';

interface Props {
  search: PlaceSearch;
  from: Point | null;
  onChoose: (place: FoundPlace) => void;
}

export function SearchResults({
  search: { places, server, retry },
  from,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation(['ride', 'common']);
  const none = places.length === 0;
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
      {!none && <PlaceList places={places} from={from} onChoose={onChoose} />}
      {none && server === 'waiting' && <LoadingState />}
      {none && server === 'answered' && (
        <EmptyState icon="search-outline" title={t('search.none')} message={t('search.noneHint')} />
      )}
    </>
  );
}
