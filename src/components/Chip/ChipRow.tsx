import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './styles';

interface Props {
  /** Names a set of choices for screen readers. */
  label?: string;
  children: ReactNode;
}

/** Chips wrap, so that none needs a sideways swipe. */
export function ChipRow({ label, children }: Props): ReactElement {
  return (
    <View role={label ? 'radiogroup' : undefined} aria-label={label} style={useStyles().row}>
      {children}
    </View>
  );
}
