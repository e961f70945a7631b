import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { distanceM } from '@domain/shared/geometry';
import type { Stop } from '@domain/shared/places';
import { Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { useDriverSignals } from '../../store';

export function DistanceText({ waypoint }: { waypoint: Stop }): ReactElement {
  const { t } = useTranslation('driver');
  const format = useFormat();
  const position = useDriverSignals(signals => signals.position);
  if (!position) return <Text>{t('far.noPosition')}</Text>;

  const distance = format.distance(distanceM(position, waypoint));
  return <Text>{t('far.distance', { distance, place: waypoint.label })}</Text>;
}
