import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRentalName } from '@domain/rental/names';
import { dayOf } from '@domain/shared/time';
import { Button, ListRow } from '@/components';
import { useFormat } from '@/i18n/format';
import { getNextTask, type Task } from '../../agenda';
import type { HostedRental } from '../../hooks/useHostedRentals';
import { useStatusBadge } from '../../hooks/useStatusBadge';
import { styles } from './styles';

interface Props {
  rental: HostedRental;
  now: number;
  onOpen: () => void;
  /** Without it, the row has no button. */
  onTask?: (task: Task) => void;
}

/** The vehicle, when it goes out or is due back, the renter and the next action. */
export function HostedRow({ rental, now, onOpen, onTask }: Props): ReactElement {
  const { t } = useTranslation('host');
  const format = useFormat();
  const badge = useStatusBadge(rental, now);
  const task = getNextTask(rental, now);
  const dueAt = rental.state === 'active' ? rental.endsAt : rental.scheduledFor;
  const time = dayOf(dueAt) === dayOf(now) ? format.time(dueAt) : format.dayTime(dueAt, now);

  return (
    <ListRow
      title={formatRentalName(rental)}
      detail={`${time} · ${rental.rider.name}`}
      // An ordinary status repeats the heading above the row.
      badge={badge.status && badge}
      onPress={onOpen}
      trailing={
        task &&
        onTask && (
          <Button label={t(`${task}.action`)} style={styles.action} onPress={() => onTask(task)} />
        )
      }
    />
  );
}
