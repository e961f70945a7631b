import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Station } from '@domain/rental/station';
import { Button, EmptyState, ListGroup, ScrollArea, Text, TextField } from '@/components';
import type { AvailabilityQuery } from '../../hooks/useAvailabilityBadge';
import { StationRow } from '../../components/StationRow/StationRow';
import { useRentalWords } from '../../hooks/useRentalWords';
import { searchStations } from '../../stations';
import { useStyles } from './styles';

/** Each row asks the server what is free, so rows are added a few at a time. */
const PAGE = 10;

export interface StationsProps extends AvailabilityQuery {
  stations: Station[];
  onChoose: (stationId: string) => void;
}

export function StationList({
  stations,
  onChoose,
  ...availabilityQuery
}: StationsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['rental', 'common']);
  const words = useRentalWords();
  const [text, setText] = useState('');
  const [shown, setShown] = useState(PAGE);
  const found = searchStations(stations, text);

  return (
    <ScrollArea contentContainerStyle={styles.list}>
      <TextField
        label={t('station.search')}
        icon="search"
        value={text}
        onChangeText={setText}
        autoCorrect={false}
        returnKeyType="search"
      />
      {found.length === 0 ? (
        <EmptyState
          icon="search"
          title={t('station.noMatch')}
          action={{ label: t('station.clear'), onPress: () => setText('') }}
        />
      ) : (
        <>
          <Text tone="muted">
            {t(`common:service.${availabilityQuery.serviceCode}`)} ·{' '}
            {words.period(availabilityQuery.period, availabilityQuery.now)}
          </Text>
          <ListGroup>
            {found.slice(0, shown).map(station => (
              <StationRow
                key={station.id}
                station={station}
                {...availabilityQuery}
                onPress={() => onChoose(station.id)}
              />
            ))}
          </ListGroup>
        </>
      )}
      {found.length > shown && (
        <Button
          label={t('common:showMore')}
          variant="outlined"
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </ScrollArea>
  );
}
