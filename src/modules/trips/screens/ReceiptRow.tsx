import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@domain/booking/booking';
import { Banner, showToast } from '@/components';
import { errorText } from '@/i18n/errors';
import { useCommand } from '@/services/useCommand';
import { useSession } from '@/modules/auth';

const LOOKS = {
  queued: { status: 'neutral', icon: 'time-outline' },
  sent: { status: 'success', icon: 'mail-outline' },
  failed: { status: 'warning', icon: 'mail-unread-outline' },
} as const;

/** Shows nothing for a booking that has cost nothing so far. */
export function ReceiptRow({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation('trips');
  const email = useSession(state => state.user?.receiptEmail ?? '');
  const resend = useCommand('resendReceipt', {
    onSuccess: () => showToast(t('receipt.resending', { email })),
    onError: error => showToast(errorText(error), 'danger'),
  });
  const { id: bookingId, receiptStatus } = booking;
  if (!receiptStatus) return null;

  const action = {
    label: t('receipt.resend'),
    busy: resend.isPending,
    onPress: () => resend.mutate({ bookingId }),
  };
  return (
    <Banner
      {...LOOKS[receiptStatus]}
      title={t(`receipt.${receiptStatus}`)}
      message={receiptStatus === 'failed' ? t('receipt.checkAddress', { email }) : undefined}
      action={receiptStatus === 'queued' ? undefined : action}
    />
  );
}
