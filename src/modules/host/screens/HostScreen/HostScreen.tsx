import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND } from '@domain/shared/time';
import {
  Banner,
  Button,
  EmptyState,
  ListGroup,
  LoadingState,
  OfflineState,
  Screen,
  Section,
} from '@/components';
import { useSignIn } from '@/modules/auth';
import { useOnline } from '@/services/connectionStore';
import { useServices } from '@/services/services';
import { useNow } from '@/services/useNow';
import { agendaOf, type Task } from '../../agenda';
import { HostedRow } from '../../components/HostedRow/HostedRow';
import { RefusedReturnBanner } from '../../components/RefusedReturnBanner/RefusedReturnBanner';
import { TaskSheet } from '../../components/TaskSheet/TaskSheet';
import { useHostedRentals } from '../../hooks/useHostedRentals';
import { listenToHostedRentals } from '../../queries';
import { useHosted } from '../../store';

const PAGE_SIZE = 20;

/** The Rentals tab of driver mode. */
export function HostScreen(): ReactElement {
  const { t } = useTranslation(['host', 'common']);
  const navigation = useNavigation();
  const { firebase } = useServices();
  const uid = useSignIn(state => state.uid);
  const rentals = useHostedRentals();
  const refusedReturns = useHosted(state => state.refusedReturns);
  const isOnline = useOnline();
  const now = useNow(5 * SECOND);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  // Held here, since a row moves between sections while its sheet is open.
  const [openTask, setOpenTask] = useState<{ task: Task; bookingId: string } | null>(null);

  useEffect(() => {
    if (!uid) return;
    return listenToHostedRentals(firebase, uid, hosted => useHosted.setState({ rentals: hosted }));
  }, [firebase, uid]);

  const agenda = agendaOf(rentals ?? [], now);
  const taskRental = rentals?.find(({ id }) => id === openTask?.bookingId);

  return (
    <Screen
      title={t('title')}
      action={
        <Button
          label={t('vehicles.open')}
          icon="build-outline"
          variant="outlined"
          onPress={() => navigation.navigate('HostVehicles')}
        />
      }
    >
      {refusedReturns.map(refused => (
        <RefusedReturnBanner key={refused.input.bookingId} {...refused} />
      ))}
      {!rentals && (isOnline ? <LoadingState /> : <OfflineState />)}
      {rentals && !isOnline && (
        <Banner
          status="warning"
          icon="cloud-offline-outline"
          title={t('common:reconnecting')}
          message={t('offline')}
        />
      )}
      {rentals && agenda.length === 0 && (
        <EmptyState icon="key-outline" title={t('empty.title')} message={t('empty.message')} />
      )}
      {agenda.map(group => (
        <Section key={group.part} title={t(`group.${group.part}`)}>
          <ListGroup>
            {group.rentals.slice(0, shownCount).map(rental => (
              <HostedRow
                key={rental.id}
                rental={rental}
                now={now}
                onOpen={() => navigation.navigate('HostedRental', { bookingId: rental.id })}
                onTask={task => setOpenTask({ task, bookingId: rental.id })}
              />
            ))}
          </ListGroup>
          {group.rentals.length > shownCount && (
            <Button
              label={t('common:showMore')}
              variant="outlined"
              onPress={() => setShownCount(shownCount + PAGE_SIZE)}
            />
          )}
        </Section>
      ))}
      {openTask && taskRental && (
        <TaskSheet
          task={openTask.task}
          rental={taskRental}
          now={now}
          onClose={() => setOpenTask(null)}
        />
      )}
    </Screen>
  );
}
