import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Ride } from '@domain/booking/booking';
import { Text } from '@/components';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useStatusTitle } from '../../hooks/useStatusTitle';
import { Eta } from './Eta';
import { useStyles } from './styles';

export function StatusBanner({ ride }: { ride: Ride }): ReactElement {
  const styles = useStyles();
  const title = useStatusTitle()(ride);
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
