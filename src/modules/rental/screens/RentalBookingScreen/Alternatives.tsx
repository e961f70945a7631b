import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { nearestFreeStart, type Group } from '@domain/rental/availability';
import { licenceFor } from '@domain/rental/licence';
import { listingName } from '@domain/rental/names';
import { Button } from '@/components';
import { useFormat } from '@/i18n/format';
import { useRentalSearch } from '../../stores';
import type { Choice } from './choice';

interface Props {
  choice: Choice;
  onChooseGroup: (group: Group) => void;
  /** Called after either is taken. */
  onChosen?: () => void;
}

/** One tap to the nearest free time, or to another vehicle at the same time. */
export function Alternatives({ choice, onChooseGroup, onChosen }: Props): ReactElement {
  const { t } = useTranslation('rental');
  const format = useFormat();
  const { calendar, period, group, freeGroups, vehicle, problem } = choice;
  const start = nearestFreeStart({ ...calendar, vehicles: group.vehicles }, period);
  const other =
    freeGroups.find(({ vehicles }) => licenceFor(vehicles[0]) === licenceFor(vehicle)) ??
    freeGroups[0];
  return (
    <>
      {start !== null && (
        <Button
          variant="outlined"
          icon="time-outline"
          label={t('clash.moveTo', { time: format.dayTime(start, calendar.now) })}
          onPress={() => {
            useRentalSearch.setState({ start });
            onChosen?.();
          }}
        />
      )}
      {other && problem === 'time_taken' && (
        <Button
          variant="outlined"
          icon="swap-horizontal"
          label={t('clash.switchTo', { name: listingName(other.vehicles[0]) })}
          onPress={() => {
            onChooseGroup(other);
            onChosen?.();
          }}
        />
      )}
    </>
  );
}
