import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme';
import { useStyles } from './styles';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: 'primary' | 'warning' | 'danger';
}

export function ProgressBar({ label, value, tone = 'primary' }: Props): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const percent = Math.min(Math.max(value, 0), 1) * 100;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colours[tone] }]} />
    </View>
  );
}
