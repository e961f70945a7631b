import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, DOUBLE_TAP_MS } from '@/components';
import { refusalText } from '@/i18n/errors';
import { useFormat } from '@/i18n/format';

interface Props {
  priceOre: number;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a second ride with the same service, ends and time. Mount it to open it. */
export function AnotherVehicleSheet({ priceOre, ...actions }: Props): ReactElement {
  const { t } = useTranslation('ride');
  const format = useFormat();
  // Its button appears where Confirm was, so it must not take the second half of a double tap.
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <ConfirmSheet
      {...actions}
      visible
      title={t('duplicate.title')}
      message={`${refusalText('duplicate_ride')} ${t('duplicate.message', { price: format.money(priceOre) })}`}
      confirmLabel={t('duplicate.confirm')}
      cancelLabel={t('duplicate.cancel')}
      disabled={!isArmed}
    />
  );
}
