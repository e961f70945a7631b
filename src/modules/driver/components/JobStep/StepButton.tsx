import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type IconName } from '@/components';
import { useIsSettling } from '../../hooks/useIsSettling';
import type { StepName } from '../../job/steps';

const ICONS: Record<StepName, IconName> = {
  markArrived: 'location-outline',
  startTrip: 'play-outline',
  passStop: 'checkmark',
  completeTrip: 'flag-outline',
};

interface Props {
  name: StepName;
  busy?: boolean;
  onPress: () => void;
}

/** It takes the previous step's place, so a double tap must not reach it. */
export function StepButton({ name, busy, onPress }: Props): ReactElement {
  const { t } = useTranslation('driver');
  const isSettling = useIsSettling();
  return (
    <Button
      large
      icon={ICONS[name]}
      label={t(`step.${name}`)}
      busy={isSettling || busy}
      onPress={onPress}
    />
  );
}
