import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_OPEN_BOOKINGS } from '@domain/booking/booking';
import type { ErrorCode } from '@domain/errors';
import type { Group } from '@domain/rental/availability';
import { MAX_BIKES, MAX_BOATS } from '@domain/rental/limits';
import { listingName } from '@domain/rental/names';
import { Banner, Button, Sheet, Text } from '@/components';
import { refusalText } from '@/i18n/errors';
import { CardOptions, type CardChoice, PaymentNotice } from '@/modules/payment';
import { useBookings } from '@/modules/booking';
import { Alternatives } from './Alternatives';
import type { Choice } from './choice';

interface Props {
  refusal: ErrorCode | null;
  choice: Choice;
  payment: CardChoice;
  onChooseGroup: (group: Group) => void;
  onConfirm: () => void;
  onRetry: () => void;
  onClose: () => void;
}

interface Advice {
  title?: string;
  message?: string;
  remedy?: ReactNode;
  action?: ReactNode;
}

/** Says why Confirm booked nothing, with the way forward at hand. */
export function RefusalSheet({
  refusal,
  choice,
  payment,
  onChooseGroup,
  onConfirm,
  onRetry,
  onClose,
}: Props): ReactElement | null {
  const { t } = useTranslation(['rental', 'common']);
  const unpaid = useBookings(({ byId }) =>
    Object.values(byId).find(({ paymentStatus }) => paymentStatus === 'due'),
  );
  if (!refusal) return null;

  const confirm = (
    <Button label={t('common:confirm')} disabled={!payment.card} onPress={onConfirm} />
  );
  const retry = <Button label={t('common:retry')} onPress={onRetry} />;

  function advice(): Advice {
    switch (refusal) {
      case 'time_taken':
        if (!choice.problem) return { message: t('clash.freeNow'), action: confirm };
        return {
          message: t('clash.justTaken', { name: listingName(choice.vehicle) }),
          remedy: <Alternatives choice={choice} onChooseGroup={onChooseGroup} onChosen={onClose} />,
        };
      case 'card_missing':
      case 'card_declined':
      case 'deposit_declined':
        return { remedy: <CardOptions {...payment} />, action: confirm };
      case 'payment_due':
        return unpaid
          ? { remedy: <PaymentNotice booking={unpaid} /> }
          : { message: t('refused.settled'), action: confirm };
      case 'too_many_bookings':
        return {
          remedy: (
            <Text>
              {t('refused.limits', {
                boats: MAX_BOATS,
                bikes: MAX_BIKES,
                bookings: MAX_OPEN_BOOKINGS,
              })}
            </Text>
          ),
        };
      case 'unreachable':
      case 'unexpected':
        return { title: t('unanswered.title'), message: t('unanswered.message'), action: retry };
      case 'payment_timeout':
        return { action: retry };
      default:
        return {};
    }
  }

  const { title = t('refused.title'), message = refusalText(refusal), remedy, action } = advice();
  return (
    <Sheet visible title={title} footer={action} onClose={onClose}>
      <Banner status="warning" title={message} />
      {remedy}
    </Sheet>
  );
}
