import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STATUSES, useTheme, type Status } from '@/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { TextScaleCap } from '../TextScaleCap/TextScaleCap';
import { styles } from './styles';

interface Props {
  icon: IconName;
  status?: Status;
  large?: boolean;
}

export function IconDisc({ icon, status = 'success', large }: Props): ReactElement {
  const { colours } = useTheme();
  const { tone, ground } = STATUSES[status];

  return (
    <View style={[styles.disc, large && styles.large, { backgroundColor: colours[ground] }]}>
      <TextScaleCap max={1}>
        <Icon name={icon} size={large ? 'huge' : 'medium'} tone={tone} />
      </TextScaleCap>
    </View>
  );
}
