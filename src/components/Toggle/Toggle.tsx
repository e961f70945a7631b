import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { Fill, Row } from '../Row/Row';
import { Text } from '../Text/Text';
import { TextScaleCap } from '../TextScaleCap/TextScaleCap';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** A card of its own, for the main switch of a screen. */
  large?: boolean;
  disabled?: boolean;
}

/** The whole row is the switch, since the platform's own is too small for a glove. */
export function Toggle({ label, detail, value, onChange, large, disabled }: Props): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      label={detail ? `${label}, ${detail}` : label}
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.toggle, large && [styles.card, value && styles.cardOn]]}
    >
      <Row stacks gap="md">
        <Fill>
          <Text variant={large ? 'title' : 'strong'}>{label}</Text>
          {!!detail && <Text tone="muted">{detail}</Text>}
        </Fill>
        <View style={[styles.track, large && styles.largeTrack, value && styles.trackOn]}>
          <View style={[styles.thumb, large && styles.largeThumb]}>
            <TextScaleCap max={1}>
              <Icon
                name={value ? 'checkmark' : 'close'}
                size={large ? 'large' : 'small'}
                tone={value ? 'primary' : 'muted'}
              />
            </TextScaleCap>
          </View>
        </View>
      </Row>
    </Touchable>
  );
}
