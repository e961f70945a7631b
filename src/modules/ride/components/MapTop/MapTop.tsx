import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextScaleCap } from '../../../../components';
import { HEADER_TEXT_SCALE, spacing } from '../../../../theme';
import { styles } from './styles';

/** What floats over the top of a map, clear of the status bar. */
export function MapTop({
  onLayout,
  children,
}: Pick<ViewProps, 'onLayout' | 'children'>): ReactElement {
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  return (
    <View onLayout={onLayout} style={[styles.top, { paddingTop }]}>
      <TextScaleCap max={HEADER_TEXT_SCALE}>{children}</TextScaleCap>
    </View>
  );
}
