import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Ride } from '@domain/booking/booking';
import { Text } from '@/components';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { crewOf } from '../../crew';
import { Eta } from './Eta';
import { useStyles } from './styles';

const WITH_DRIVER = ['accepted', 'driver_arriving', 'arrived', 'in_progress'] as const;

export function StatusBanner({ ride }: { ride: Ride }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('ride');
  const state = WITH_DRIVER.find(each => each === ride.state) ?? 'searching';
  const title = t(`${crewOf(ride)}.${state}`);
  useAnnouncement(title);

  return (
    <View style={styles.status}>
      <Text variant="heading" tone="onHero" role="status">
        {title}
      </Text>
      <Eta ride={ride} />
    </View>
  );
}
