import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HOST_CANCEL_REASONS, type HostCancelReason } from '@domain/rental/booking';
import { calculateRentalCancelFeeOre } from '@domain/rental/terms';
import { Column, ConfirmSheet, OptionCard } from '@/components';
import { useFormat } from '@/i18n/format';
import { errorText } from '@/i18n/errors';
import { useTask, type TaskProps } from './task';

export function CancelSheet({ rental, onClose }: TaskProps): ReactElement {
  const { t } = useTranslation('host');
  const [reason, setReason] = useState<HostCancelReason>();
  const cancel = useTask(
    'cancelHosting',
    t('cancel.done'),
    onClose,
    sent => rental.cancelReason === sent.reason,
  );
  return (
    <ConfirmSheet
      visible
      danger
      title={t('cancel.title')}
      message={t('cancel.message', { name: rental.rider.name })}
      confirmLabel={t('cancel.action')}
      cancelLabel={t('cancel.keep')}
      disabled={!reason}
      busy={cancel.isPending}
      error={cancel.error ? errorText(cancel.error) : undefined}
      onConfirm={() => reason && cancel.mutate({ bookingId: rental.id, reason })}
      onClose={onClose}
    >
      <Column gap="sm" role="radiogroup" aria-label={t('cancel.why')}>
        {HOST_CANCEL_REASONS.map(each => (
          <OptionCard
            key={each}
            title={t(`cancel.reason.${each}`)}
            selected={each === reason}
            onPress={() => setReason(each)}
          />
        ))}
      </Column>
    </ConfirmSheet>
  );
}

export function NoShowSheet({ rental, now, onClose }: TaskProps): ReactElement {
  const { t } = useTranslation('host');
  const format = useFormat();
  const mark = useTask(
    'markNoShow',
    t('noShow.done'),
    onClose,
    () => rental.cancelReason === 'no_show',
  );
  const feeOre = calculateRentalCancelFeeOre(rental, now);
  const { name } = rental.rider;
  return (
    <ConfirmSheet
      visible
      danger
      title={t('noShow.title')}
      message={
        feeOre > 0
          ? t('noShow.fee', { name, fee: format.money(feeOre) })
          : t('noShow.free', { name })
      }
      confirmLabel={t('noShow.confirm')}
      cancelLabel={t('noShow.keep')}
      busy={mark.isPending}
      error={mark.error ? errorText(mark.error) : undefined}
      onConfirm={() => mark.mutate({ bookingId: rental.id })}
      onClose={onClose}
    />
  );
}
