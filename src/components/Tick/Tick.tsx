import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { TextScaleCap } from '../TextScaleCap/TextScaleCap';
import { useStyles } from './styles';

interface Props {
  on: boolean;
  shape: 'square' | 'round';
}

/** The mark of a checkbox or a chosen option. */
export function Tick({ on, shape }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.tick, styles[shape], on && styles.on]}>
      <TextScaleCap max={1}>
        {on && <Icon name="checkmark" size="small" tone="onPrimary" />}
      </TextScaleCap>
    </View>
  );
}
