import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { TONE_COLOURS, useTextScale, useTheme, type Tone } from '@/theme';

const SIZES = { small: 20, medium: 24, large: 32, huge: 48 };
const MAX_GROWTH = 1.4;

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: keyof typeof SIZES;
  tone?: Tone | 'star';
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 'medium', tone = 'default' }: Props): ReactElement {
  const { colours } = useTheme();
  const growth = Math.min(useTextScale(), MAX_GROWTH);

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={Math.round(SIZES[size] * growth)}
      color={colours[tone === 'star' ? tone : TONE_COLOURS[tone]]}
    />
  );
}
