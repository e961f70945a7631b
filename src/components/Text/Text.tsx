import type { ReactElement } from 'react';
import { Text as NativeText, type StyleProp, type TextProps, type TextStyle } from 'react-native';
import {
  TONE_COLOURS,
  typeStyle,
  useTextScale,
  useTheme,
  type TextVariant,
  type Tone,
} from '@/theme';
import { LargeText } from './LargeText';
import { styles } from './styles';

type TextContent = string | number | false | null | undefined;

interface Props extends Omit<TextProps, 'allowFontScaling' | 'adjustsFontSizeToFit' | 'aria-live'> {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, for numbers that change in place. */
  tabular?: boolean;
  /** Wide letters, for codes and number plates. */
  spaced?: boolean;
  /** For layout. Size, face and colour come from `variant` and `tone` alone. */
  style?: StyleProp<TextStyle>;
  children: TextContent | TextContent[];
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
  const Base = scale > 1 ? LargeText : NativeText;

  return (
    <Base
      {...rest}
      allowFontScaling={false}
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
