import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_TEXT_SCALE, spacing } from '@/theme';
import { TextScaleCap } from '../TextScaleCap/TextScaleCap';
import { useToastInset } from '../Toast/useToastInset';
import { styles } from './styles';

interface Props extends Pick<ViewProps, 'onLayout' | 'children'> {
  /** As measured by `onLayout`. Toasts appear below it while the screen is focused. */
  height: number;
}

/** What floats over the top of a map, clear of the status bar. */
export function MapTop({ height, onLayout, children }: Props): ReactElement {
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  useFocusEffect(
    useCallback(() => {
      const inset = { top: height };
      useToastInset.setState(inset, true);
      return () => {
        // The next screen's effect can run before this cleanup.
        if (useToastInset.getState() === inset) useToastInset.setState({ top: 0 });
      };
    }, [height]),
  );

  return (
    <View onLayout={onLayout} style={[styles.top, { paddingTop }]}>
      <TextScaleCap max={HEADER_TEXT_SCALE}>{children}</TextScaleCap>
    </View>
  );
}
