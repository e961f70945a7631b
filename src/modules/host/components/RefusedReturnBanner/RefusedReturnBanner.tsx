import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRentalName } from '@domain/rental/names';
import { Banner } from '@/components';
import { refusalText } from '@/i18n/errors';
import { useFormat } from '@/i18n/format';
import { dismissRefusedReturn } from '../../returns';
import { useHosted, type RefusedReturn } from '../../store';

export function RefusedReturnBanner({
  input: { bookingId },
  code,
  amountOre = 0,
}: RefusedReturn): ReactElement {
  const { t } = useTranslation(['host', 'common']);
  const format = useFormat();
  const rental = useHosted(state => state.rentals?.find(({ id }) => id === bookingId));
  const isReturned = code === 'request_conflict';
  const reason = isReturned ? t('takeBack.alreadyHint') : refusalText(code);
  return (
    <Banner
      status="danger"
      title={
        isReturned
          ? t('takeBack.already', { amount: format.money(amountOre) })
          : t('takeBack.refused')
      }
      message={rental ? `${formatRentalName(rental)}, ${rental.rider.name}. ${reason}` : reason}
      action={{ label: t('common:close'), onPress: () => dismissRefusedReturn(bookingId) }}
    />
  );
}
