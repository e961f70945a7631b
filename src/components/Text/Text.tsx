import type { ReactElement } from 'react';
import { Text as NativeText, type StyleProp, type TextProps, type TextStyle } from 'react-native';
import {
  PINNED_TEXT_SCALE,
  TONE_COLOURS,
  typeStyle,
  useTextScale,
  useTheme,
  type TextVariant,
  type Tone,
} from '../../theme';
import { styles } from './styles';

interface Props extends Omit<TextProps, 'allowFontScaling' | 'adjustsFontSizeToFit'> {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, for numbers that change in place. */
  tabular?: boolean;
  /** Wide letters, for codes and number plates. */
  spaced?: boolean;
  /** For layout. Size, face and colour come from `variant` and `tone` alone. */
  style?: StyleProp<TextStyle>;
}

export function Text({
  variant = 'body',
  tone = 'default',
  align,
  tabular,
  spaced,
  style,
  ...rest
}: Props): ReactElement {
  const { colours } = useTheme();
  const scale = useTextScale();

  return (
    <NativeText
      {...rest}
      allowFontScaling={false}
      android_hyphenationFrequency={scale > PINNED_TEXT_SCALE ? 'normal' : 'none'}
      style={[
        styles.text,
        align && { textAlign: align },
        style,
        typeStyle(variant, scale),
        { color: colours[TONE_COLOURS[tone]] },
        tabular && styles.tabular,
        spaced && styles.spaced,
      ]}
    />
  );
}
