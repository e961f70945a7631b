import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Text, Touchable } from '@/components';
import { refusalText } from '@/i18n/errors';
import { usePosition } from '@/modules/booking';
import { useStacked } from '@/theme';
import { useStopLabel } from '../../hooks/useStopLabel';
import type { ChosenPlace } from '../../planning/waypoint';
import { useStyles } from './styles';

export function WhereTo({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('ride');
  const stacked = useStacked();
  return (
    <Touchable label={t('home.whereTo')} onPress={onPress} style={[styles.line, styles.whereTo]}>
      {!stacked && <Icon name="search" tone="onPrimary" />}
      <Text variant={stacked ? 'strong' : 'heading'} tone="onPrimary" style={styles.words}>
        {t('home.whereTo')}
      </Text>
    </Touchable>
  );
}

interface PickupProps {
  pickup: ChosenPlace | null;
  onPress: () => void;
}

export function PickupLine({ pickup, onPress }: PickupProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('ride');
  const stacked = useStacked();
  const getStopLabel = useStopLabel();
  const finding = usePosition(state => state.status === 'finding');
  const outside = pickup?.inNorway === false;
  const known =
    pickup &&
    (outside ? refusalText('outside_service_area') : t('from', { place: getStopLabel(pickup) }));
  const label = known ?? t(finding ? 'home.finding' : 'home.enterPickup');

  return (
    <Touchable
      label={t('home.changePickup', { label })}
      onPress={onPress}
      style={[styles.line, styles.pickup]}
    >
      {!stacked && <Icon name="radio-button-on" tone="primary" />}
      <Text tone={outside ? 'danger' : 'default'} style={styles.words}>
        {label}
      </Text>
      {!stacked && <Icon name="create-outline" tone="muted" />}
    </Touchable>
  );
}
