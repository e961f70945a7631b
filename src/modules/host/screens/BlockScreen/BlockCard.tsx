import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Span } from '@domain/rental/period';
import { Banner, showToast } from '@/components';
import { errorText } from '@/i18n/errors';
import { useFormat } from '@/i18n/format';
import { useRentalCommand } from '@/modules/rental';

interface Props extends Span {
  vehicleId: string;
  now: number;
}

export function BlockCard({ now, ...block }: Props): ReactElement {
  const { t } = useTranslation('host');
  const format = useFormat();
  const unblock = useRentalCommand('unblockVehicle', {
    onSuccess: () => showToast(t('block.lifted')),
  });
  return (
    <Banner
      status={unblock.error ? 'danger' : 'warning'}
      icon="build-outline"
      title={unblock.error ? errorText(unblock.error) : t('block.current')}
      message={`${format.dayTime(block.from, now)} – ${format.dayTime(block.until, now)}`}
      action={{
        label: t('block.lift'),
        busy: unblock.isPending,
        onPress: () => unblock.mutate(block),
      }}
    />
  );
}
