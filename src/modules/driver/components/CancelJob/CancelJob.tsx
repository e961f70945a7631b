import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { DRIVER_CANCEL_REASONS } from '@domain/ride/booking';
import { ABSENT_WAIT_MS, getRiderAbsentTime } from '@domain/ride/cancellation';
import { MINUTE, SECOND } from '@domain/shared/time';
import { Button, Column, ConfirmSheet, OptionCard } from '@/components';
import { errorText } from '@/i18n/errors';
import { useCommand } from '@/services/useCommand';
import { useNow } from '@/services/useNow';

type CancelReason = (typeof DRIVER_CANCEL_REASONS)[number];

export function CancelJob({ job }: { job: Ride }): ReactElement {
  const { t } = useTranslation('driver');
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason] = useState<CancelReason>();
  const cancel = useCommand('cancelJob', { locksInput: true });

  function closeSheet(): void {
    setIsOpen(false);
    setReason(undefined);
    cancel.reset();
  }

  return (
    <>
      <Button label={t('cancel.open')} variant="danger" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        danger
        visible={isOpen}
        title={t('cancel.title')}
        message={t('cancel.help')}
        confirmLabel={t('cancel.open')}
        cancelLabel={t('cancel.keep')}
        disabled={!reason}
        busy={cancel.isPending}
        error={cancel.error ? errorText(cancel.error) : undefined}
        onConfirm={() => reason && cancel.mutate({ bookingId: job.id, reason })}
        onClose={closeSheet}
      >
        <ReasonOptions job={job} selectedReason={reason} onSelect={setReason} />
      </ConfirmSheet>
    </>
  );
}

interface ReasonOptionsProps {
  job: Ride;
  selectedReason: CancelReason | undefined;
  onSelect: (reason: CancelReason) => void;
}

function ReasonOptions({ job, selectedReason, onSelect }: ReasonOptionsProps): ReactElement {
  const { t } = useTranslation('driver');
  const now = useNow(SECOND);

  /** Why `reason` cannot be given yet, if it cannot. */
  function getRestriction(reason: CancelReason): string | undefined {
    if (reason !== 'rider_absent') return undefined;
    const allowedAt = getRiderAbsentTime(job);
    if (allowedAt === null) return t('cancel.onlyAtPickup', { minutes: ABSENT_WAIT_MS / MINUTE });
    if (now >= allowedAt) return undefined;
    return t('cancel.waitLonger', { minutes: Math.ceil((allowedAt - now) / MINUTE) });
  }

  return (
    <Column gap="sm" role="radiogroup" aria-label={t('cancel.title')}>
      {DRIVER_CANCEL_REASONS.map(reason => (
        <OptionCard
          key={reason}
          title={t(`cancel.${reason}`)}
          detail={getRestriction(reason)}
          disabled={getRestriction(reason) !== undefined}
          selected={reason === selectedReason}
          onPress={() => onSelect(reason)}
        />
      ))}
    </Column>
  );
}
