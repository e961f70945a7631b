import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DRIVER_CANCEL_REASONS } from '@domain/ride/booking';
import { Button, Column, ConfirmSheet, OptionCard } from '@/components';
import { errorText } from '@/i18n/errors';
import { useCommand } from '@/services/useCommand';

export function CancelJob({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation('driver');
  const [open, setOpen] = useState(false);
  const [reason, setReason] = useState<(typeof DRIVER_CANCEL_REASONS)[number]>();
  const cancel = useCommand('cancelJob');

  function close(): void {
    setOpen(false);
    cancel.reset();
  }

  return (
    <>
      <Button label={t('cancel.open')} variant="danger" onPress={() => setOpen(true)} />
      <ConfirmSheet
        danger
        visible={open}
        title={t('cancel.title')}
        message={t('cancel.help')}
        confirmLabel={t('cancel.open')}
        cancelLabel={t('cancel.keep')}
        disabled={!reason}
        busy={cancel.isPending}
        error={cancel.error ? errorText(cancel.error) : undefined}
        onConfirm={() => reason && cancel.mutate({ bookingId, reason })}
        onClose={close}
      >
        <Column gap="sm" role="radiogroup" aria-label={t('cancel.title')}>
          {DRIVER_CANCEL_REASONS.map(each => (
            <OptionCard
              key={each}
              title={t(`cancel.${each}`)}
              selected={each === reason}
              onPress={() => setReason(each)}
            />
          ))}
        </Column>
      </ConfirmSheet>
    </>
  );
}
