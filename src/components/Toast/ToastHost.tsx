import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { HEADER_TEXT_SCALE, spacing } from '@/theme';
import { Banner } from '../Banner/Banner';
import { TextScaleCap } from '../TextScaleCap/TextScaleCap';
import { styles } from './styles';
import { useToastInset } from './useToastInset';

const config: ToastConfig = {
  banner: ({ isVisible, props }) =>
    isVisible && (
      <View style={styles.toast}>
        <TextScaleCap max={HEADER_TEXT_SCALE}>
          <Banner floating {...props} />
        </TextScaleCap>
      </View>
    ),
};

/** Taps pass through a toast to whatever it covers. */
export function ToastHost(): ReactElement {
  const top = Math.max(useSafeAreaInsets().top, useToastInset().top);

  return (
    <View testID="toasts" style={[styles.host, { top }]}>
      <Toast type="banner" config={config} topOffset={spacing.sm} swipeable={false} />
    </View>
  );
}
