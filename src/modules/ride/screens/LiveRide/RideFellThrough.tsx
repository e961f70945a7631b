import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { Button, EmptyState, Screen } from '@/components';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { OperatorHelp } from '../../components/RideStatusNotice/OperatorHelp';
import { useEndingWords } from '../../hooks/useEndingWords';
import { RideSummary } from './RideSummary';

interface Props {
  ride: Ride;
  onTryAgain: () => void;
  onDone: () => void;
}

export function RideFellThrough({ ride, onTryAgain, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, message } = useEndingWords(ride);
  useAnnouncement(title);
  return (
    <Screen
      footer={
        <>
          <Button label={t('retry')} icon="refresh" onPress={onTryAgain} />
          <Button label={t('close')} variant="plain" onPress={onDone} />
        </>
      }
    >
      <EmptyState
        icon={ride.state === 'no_driver' ? 'time-outline' : 'close'}
        status={ride.state === 'no_driver' ? 'warning' : 'danger'}
        title={title}
        message={message}
      />
      <OperatorHelp ride={ride} />
      <RideSummary ride={ride} />
    </Screen>
  );
}
