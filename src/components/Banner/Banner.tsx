import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { STATUSES, useStacked, useTheme, type Status } from '@/theme';
import { Button } from '../Button/Button';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

const ICONS: Record<Status, IconName> = {
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  /** Announced to screen readers when it appears or changes. */
  title: string;
  message?: string;
  status?: Status;
  icon?: IconName;
  action?: { label: string; onPress: () => void; busy?: boolean };
  /** Adds a shadow, for a banner over a map. */
  floating?: boolean;
}

export function Banner({
  title,
  message,
  status = 'neutral',
  icon = ICONS[status],
  action,
  floating,
}: Props): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const tight = useStacked();
  const { tone, ground } = STATUSES[status];
  useAnnouncement(title);

  return (
    <View
      style={[styles.banner, floating && styles.floating, { backgroundColor: colours[ground] }]}
    >
      <View role={status === 'danger' ? 'alert' : 'status'} style={styles.row}>
        {!tight && <Icon name={icon} tone={tone} />}
        <View style={styles.words}>
          <Text variant="strong" tone={status === 'neutral' ? 'default' : tone}>
            {title}
          </Text>
          {!!message && <Text>{message}</Text>}
        </View>
      </View>
      {action && <Button variant="outlined" {...action} />}
    </View>
  );
}
