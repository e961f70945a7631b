import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STATUSES, useTheme, type Status } from '@/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { styles } from './styles';

export interface BadgeProps {
  label: string;
  status?: Status;
  icon?: IconName;
}

export function Badge({ label, status = 'neutral', icon }: BadgeProps): ReactElement {
  const { colours } = useTheme();
  const { tone, ground } = STATUSES[status];

  return (
    <View style={styles.slot}>
      <View style={[styles.badge, { backgroundColor: colours[ground] }]}>
        {icon && <Icon name={icon} size="small" tone={tone} />}
        <Text variant={status === 'neutral' ? 'body' : 'strong'} tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}
