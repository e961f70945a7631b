import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { spacing } from '../../theme';
import { Banner } from '../Banner/Banner';
import { TextScaleCap } from '../TextScaleCap/TextScaleCap';
import { styles } from './styles';

const config: ToastConfig = {
  banner: ({ isVisible, props }) =>
    isVisible && (
      <View style={styles.toast}>
        <TextScaleCap>
          <Banner floating {...props} />
        </TextScaleCap>
      </View>
    ),
};

/** Taps pass through a toast to whatever it covers. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();

  return (
    <View style={styles.host}>
      <Toast type="banner" config={config} topOffset={top + spacing.sm} swipeable={false} />
    </View>
  );
}
