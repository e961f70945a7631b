import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Darkness } from '@domain/rental/darkness';
import { Banner } from '@/components';
import { useFormat } from '@/i18n/format';

export function DarknessWarning({ darkness }: { darkness: Darkness | null }): ReactElement | null {
  const { t } = useTranslation('rental');
  const format = useFormat();
  if (!darkness) return null;
  const cause =
    darkness.kind === 'polar_night'
      ? t('dark.polar_night')
      : t(`dark.${darkness.kind}`, { time: format.time(darkness.at) });
  return (
    <Banner
      status="warning"
      icon="moon-outline"
      title={t('dark.title')}
      message={`${cause} ${t('dark.advice')}`}
    />
  );
}
