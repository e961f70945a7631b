import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { spacing, type Space } from '@/theme';

interface Props extends ViewProps {
  gap?: Space;
}

export function Column({ gap = 'md', style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[{ gap: spacing[gap] }, style]} />;
}
