import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@domain/booking/booking';
import { Banner, ConfirmSheet, showToast } from '@/components';
import { useFormat } from '@/i18n/format';
import { errorText } from '@/i18n/errors';
import { useCommand } from '@/services/useCommand';
import { CardOptions } from './CardOptions';
import { useCardChoice } from '../hooks/cards';

/** Shows nothing unless the booking has a payment due or needs another card. */
export function PaymentNotice({ booking }: { booking: Booking }): ReactElement | null {
  const need = booking.paymentStatus;
  if (need !== 'due' && need !== 'needs_card') return null;
  return <OpenPayment key={booking.id} booking={booking} need={need} />;
}

function OpenPayment({
  booking,
  need,
}: {
  booking: Booking;
  need: 'due' | 'needs_card';
}): ReactElement {
  const { t } = useTranslation('payment');
  const amount = useFormat().money(booking.dueOre);
  const [paying, setPaying] = useState(false);
  const { card, onChoose } = useCardChoice();
  const pay = useCommand('payWithCard', {
    locksInput: true,
    onSuccess({ paymentStatus }) {
      setPaying(false);
      if (paymentStatus === 'settling') showToast(t('due.pending'), 'neutral');
      else if (paymentStatus !== 'released') showToast(t(`${need}.done`));
    },
  });

  function open(): void {
    pay.reset();
    setPaying(true);
  }

  return (
    <>
      <Banner
        status="warning"
        icon="card-outline"
        title={t(`${need}.title`, { amount })}
        message={t(`${need}.message`)}
        action={{ label: t(`${need}.action`), onPress: open }}
      />
      <ConfirmSheet
        visible={paying}
        title={t('choose')}
        confirmLabel={t(`${need}.confirm`, { amount })}
        disabled={!card}
        busy={pay.isPending}
        error={pay.error ? errorText(pay.error) : undefined}
        onConfirm={() => card && pay.mutate({ bookingId: booking.id, paymentMethodId: card.id })}
        onClose={() => setPaying(false)}
      >
        <CardOptions card={card} onChoose={onChoose} />
      </ConfirmSheet>
    </>
  );
}
