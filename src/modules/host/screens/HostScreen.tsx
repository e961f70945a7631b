import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND } from '@domain/shared/time';
import {
  Banner,
  Button,
  EmptyState,
  LoadingState,
  OfflineState,
  Screen,
  Section,
} from '@/components';
import { useServices } from '@/services/services';
import { listenToHostedRentals } from '../queries';
import { useHosted } from '@/modules/rental';
import { useNow } from '@/services/useNow';
import { useOnline } from '@/services/connectionStore';
import { useSignIn } from '@/modules/auth';
import { agendaOf } from './agenda';
import { CancelSheet, NoShowSheet } from './CancelSheets';
import { HandOverSheet } from './HandOverSheet';
import { HostedCard, type Task } from './HostedCard';
import { TakeBackSheet } from './TakeBackSheet';

const SHEETS = {
  handOver: HandOverSheet,
  takeBack: TakeBackSheet,
  cancel: CancelSheet,
  noShow: NoShowSheet,
};
const PAGE = 20;

/** The Rentals tab of driver mode. */
export function HostScreen(): ReactElement {
  const { t } = useTranslation(['host', 'common']);
  const { firebase } = useServices();
  const uid = useSignIn(state => state.uid);
  const rentals = useHosted(state => state.rentals);
  const online = useOnline();
  const now = useNow(5 * SECOND);
  const [shown, setShown] = useState(PAGE);
  // Held here, since a card moves between sections while its sheet is open.
  const [doing, setDoing] = useState<{ task: Task; bookingId: string } | null>(null);

  useEffect(() => {
    if (uid)
      return listenToHostedRentals(firebase, uid, hosted =>
        useHosted.setState({ rentals: hosted }),
      );
  }, [firebase, uid]);

  const agenda = agendaOf(rentals ?? [], now);
  const TaskSheet = doing && SHEETS[doing.task];
  const inHand = rentals?.find(({ id }) => id === doing?.bookingId);

  return (
    <Screen title={t('title')}>
      {!rentals && (online ? <LoadingState /> : <OfflineState />)}
      {rentals && !online && (
        <Banner status="warning" icon="cloud-offline-outline" title={t('common:reconnecting')} />
      )}
      {rentals && agenda.length === 0 && (
        <EmptyState icon="key-outline" title={t('empty.title')} message={t('empty.message')} />
      )}
      {agenda.map(group => (
        <Section key={group.part} title={t(`group.${group.part}`)}>
          {group.rentals.slice(0, shown).map(rental => (
            <HostedCard
              key={rental.id}
              rental={rental}
              part={group.part}
              now={now}
              onTask={task => setDoing({ task, bookingId: rental.id })}
            />
          ))}
          {group.rentals.length > shown && (
            <Button
              label={t('common:showMore')}
              variant="outlined"
              onPress={() => setShown(shown + PAGE)}
            />
          )}
        </Section>
      ))}
      {TaskSheet && inHand && (
        <TaskSheet rental={inHand} now={now} onClose={() => setDoing(null)} />
      )}
    </Screen>
  );
}
