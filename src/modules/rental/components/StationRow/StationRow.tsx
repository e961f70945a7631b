import type { ReactElement } from 'react';
import type { Station } from '../../../../../domain/rental/station';
import { Column, ListRow, Text } from '../../../../components';
import { useRentalWords } from '../../hooks/useRentalWords';
import { FreeCount, type Wanted } from './FreeCount';

interface Props extends Wanted {
  station: Station;
  onPress: () => void;
}

export function StationRow({ station, onPress, ...wanted }: Props): ReactElement {
  const words = useRentalWords();
  return (
    <ListRow
      icon="location-outline"
      title={station.name}
      detail={words.whereabouts(station)}
      onPress={onPress}
    >
      <Column gap="sm">
        <Text tone="muted">{words.openingHours(station)}</Text>
        <FreeCount station={station} {...wanted} />
      </Column>
    </ListRow>
  );
}
