import type { ReactElement } from 'react';
import type { Station } from '@domain/rental/station';
import { ListRow } from '@/components';
import { useAvailabilityBadge, type AvailabilityQuery } from '../../hooks/useAvailabilityBadge';
import { useRentalWords } from '../../hooks/useRentalWords';

interface Props extends AvailabilityQuery {
  station: Station;
  onPress: () => void;
}

export function StationRow({ station, onPress, ...availabilityQuery }: Props): ReactElement {
  const words = useRentalWords();
  const badge = useAvailabilityBadge({ station, ...availabilityQuery });
  return (
    <ListRow
      icon="location-outline"
      title={station.name}
      detail={words.whereabouts(station)}
      description={words.openingHours(station)}
      badge={badge}
      onPress={onPress}
    />
  );
}
