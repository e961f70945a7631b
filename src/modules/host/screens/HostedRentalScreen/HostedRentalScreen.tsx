import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { noShowFrom } from '@domain/rental/terms';
import { SECOND } from '@domain/shared/time';
import { Button, EmptyState, Screen } from '@/components';
import type { ScreenProps } from '@/navigation/stack';
import { useNow } from '@/services/useNow';
import { getNextTask, type Task } from '../../agenda';
import { RefusedReturnBanner } from '../../components/RefusedReturnBanner/RefusedReturnBanner';
import { TaskSheet } from '../../components/TaskSheet/TaskSheet';
import { useHostedRentals } from '../../hooks/useHostedRentals';
import { useHosted } from '../../store';
import { PaymentSection } from './PaymentSection';
import { RentalSummary } from './RentalSummary';

/** One booking on the host's list: who, what, the money and every action. */
export function HostedRentalScreen({
  navigation,
  route,
}: ScreenProps<'HostedRental'>): ReactElement {
  const { t } = useTranslation(['host', 'common']);
  const { bookingId } = route.params;
  const rental = useHostedRentals()?.find(({ id }) => id === bookingId);
  const refused = useHosted(state =>
    state.refusedReturns.find(({ input }) => input.bookingId === bookingId),
  );
  const now = useNow(5 * SECOND);
  const [task, setTask] = useState<Task | null>(null);
  const header = { title: t('details.title'), onBack: navigation.goBack };

  if (!rental) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="key-outline"
          title={t('details.gone')}
          action={{ label: t('common:close'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const nextTask = getNextTask(rental, now);
  const isConfirmed = rental.state === 'confirmed';
  return (
    <Screen
      {...header}
      footer={
        nextTask && <Button label={t(`${nextTask}.action`)} onPress={() => setTask(nextTask)} />
      }
    >
      {refused && <RefusedReturnBanner {...refused} />}
      <RentalSummary rental={rental} now={now} />
      <PaymentSection rental={rental} />
      {isConfirmed && now >= noShowFrom(rental) && (
        <Button label={t('noShow.action')} variant="outlined" onPress={() => setTask('noShow')} />
      )}
      {isConfirmed && (
        <Button label={t('cancel.action')} variant="danger" onPress={() => setTask('cancel')} />
      )}
      {task && <TaskSheet task={task} rental={rental} now={now} onClose={() => setTask(null)} />}
    </Screen>
  );
}
