import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { Button } from '@/components';
import { useBookAgain } from '../../hooks/useOpenServicePicker';

interface Props {
  ride: Ride;
  onBooked?: (bookingId: string) => void;
  onReview?: () => void;
}

export function BookAgainButton({ ride }: Props): ReactElement {
  const { t } = useTranslation();
  const bookAgain = useBookAgain();
  return <Button label={t('retry')} icon="refresh" onPress={() => bookAgain(ride)} />;
}
