import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '@domain/account/profile';
import type { Ride } from '@domain/booking/booking';
import { ListGroup, ListRow } from '@/components';
import { callNumber } from '@/components/links';
import { useServices } from '@/services/services';
import { isFailedPreorder } from '../../outcome';

/** The operator's phone number. Shows nothing unless `ride` is a pre-order that failed. */
export function OperatorHelp({ ride }: { ride: Ride }): ReactElement | null {
  const { t } = useTranslation('ride');
  const { name, phone } = useServices().operator;
  if (!isFailedPreorder(ride)) return null;
  return (
    <ListGroup>
      <ListRow
        icon="call-outline"
        title={t('ending.call', { phone: formatPhone(phone) })}
        detail={t('ending.callHint', { name })}
        onPress={() => callNumber(phone)}
      />
    </ListGroup>
  );
}
