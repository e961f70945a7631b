import { useTranslation } from 'react-i18next';
import { hasEnded } from '@domain/booking/booking';
import { RENTAL_CANCEL_REASONS } from '@domain/rental/booking';
import { handOverFrom, isOverdue } from '@domain/rental/terms';
import { SECOND } from '@domain/shared/time';
import type { BadgeProps } from '@/components';
import { useFormat } from '@/i18n/format';
import type { HostedRental } from './useHostedRentals';

const ENDINGS = [...RENTAL_CANCEL_REASONS, 'card_failed', 'operator'] as const;

function getEnding(
  reason: HostedRental['cancelReason'],
): (typeof ENDINGS)[number] | 'renter' | 'unknown' {
  return reason === null ? 'renter' : (ENDINGS.find(ending => ending === reason) ?? 'unknown');
}

/** Where a rental stands, or how it ended. */
export function useStatusBadge(rental: HostedRental, now: number): BadgeProps {
  const { t } = useTranslation('host');
  const format = useFormat();
  const { state, cancelReason, scheduledFor, endsAt } = rental;
  const getGap = (at: number): { time: string } => ({
    time: format.duration(Math.abs(at - now) / SECOND),
  });

  if (rental.isReturnQueued) return { status: 'warning', label: t('status.queued') };
  if (state === 'completed') {
    return {
      status: 'success',
      label: t('status.returned', { amount: format.money(rental.finalOre ?? 0) }),
    };
  }
  if (hasEnded(rental)) return { status: 'danger', label: t(`ending.${getEnding(cancelReason)}`) };
  if (isOverdue(rental, now))
    return { status: 'danger', label: t('status.overdue', getGap(endsAt)) };
  if (state === 'active') return { label: t('status.out', getGap(endsAt)) };
  if (rental.isWithdrawn) return { status: 'warning', label: t('status.withdrawn') };
  if (rental.paymentStatus === 'needs_card')
    return { status: 'warning', label: t('status.needsCard') };
  if (rental.delay === 'waiting') return { status: 'warning', label: t('status.delayed') };
  if (now >= scheduledFor) return { status: 'warning', label: t('status.waiting') };
  return {
    label:
      now >= handOverFrom(rental)
        ? t('status.startsIn', getGap(scheduledFor))
        : t('status.confirmed'),
  };
}
