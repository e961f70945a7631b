import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { Button, EmptyState, Screen } from '@/components';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useEndingWords } from '../../hooks/useEndingWords';
import { RideSummary } from './RideSummary';

interface Props {
  ride: Ride;
  tryAgain: ReactNode;
  onDone: () => void;
}

export function RideFellThrough({ ride, tryAgain, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, message } = useEndingWords(ride);
  useAnnouncement(title);
  return (
    <Screen
      footer={
        <>
          {tryAgain}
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
      <RideSummary ride={ride} />
    </Screen>
  );
}
