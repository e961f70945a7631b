import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rental } from '@domain/booking/booking';
import { formatRentalName } from '@domain/rental/names';
import { getPeriod } from '@domain/rental/period';
import { isOverdue } from '@domain/rental/terms';
import { DAY, MINUTE } from '@domain/shared/time';
import { Card, ListRow, type BadgeProps } from '@/components';
import { useFormat } from '@/i18n/format';
import { useNow } from '@/services/useNow';
import { useOpenRentals } from '../../hooks/useOpenRentals';
import { useRentalWords } from '../../hooks/useRentalWords';

interface Props {
  onOpen: (bookingId: string) => void;
}

/** The rider's current or next rental, so that its code and its clock are one tap away. */
export function NextRental({
  horizonMs = Infinity,
  onOpen,
}: Props & { horizonMs?: number }): ReactElement | null {
  const { t } = useTranslation('rental');
  const format = useFormat();
  const words = useRentalWords();
  const now = useNow(MINUTE);
  const rentals = useOpenRentals();
  const rental = rentals.find(({ state }) => state === 'active') ?? rentals[0];
  if (!rental || rental.scheduledFor > now + horizonMs) return null;

  function getAlert(shown: Rental): BadgeProps | undefined {
    if (isOverdue(shown, now)) return { label: t('active.overdue'), status: 'danger' };
    if (shown.isWithdrawn) return { label: t('withdrawn.badge'), status: 'warning' };
    if (shown.delay === 'waiting') return { label: t('delay.badge'), status: 'warning' };
  }

  return (
    <Card flush variant="tinted">
      <ListRow
        icon="key-outline"
        title={t('yours', { name: formatRentalName(rental) })}
        detail={
          rental.state === 'active'
            ? t('active.returnBy', { time: format.dayTime(rental.endsAt, now) })
            : words.period(getPeriod(rental), now)
        }
        badge={getAlert(rental)}
        onPress={() => onOpen(rental.id)}
      />
    </Card>
  );
}

/** For Home: a rental that is out, or starts within a day. */
export function NearRental({ onOpen }: Props): ReactElement {
  return <NextRental horizonMs={DAY} onOpen={onOpen} />;
}
