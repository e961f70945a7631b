import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_TEXT_SCALE, spacing } from '@/theme';
import { Button } from '../Button/Button';
import { Footer } from '../Footer/Footer';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { IconButton } from '../IconButton/IconButton';
import { ScrollArea } from '../ScrollArea/ScrollArea';
import { Text } from '../Text/Text';
import { TextScaleCap } from '../TextScaleCap/TextScaleCap';
import { ToastHost } from '../Toast/ToastHost';
import { useStyles } from './styles';

const RISE: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ translateY: 120 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: 220,
  animationTimingFunction: 'ease-out',
};

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Asks before closing, so that typed text is not lost. */
  unsaved?: boolean;
  /** Its action is running, so it cannot be closed. */
  busy?: boolean;
  /** Stays under the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Sheet({
  visible,
  title,
  onClose,
  unsaved,
  busy,
  footer,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  // A modal belongs to no screen, so it would stay on top of the next one.
  const isShown = useIsScreenFocused() && visible;
  const [asking, setAsking] = useState(false);
  if (asking && !visible) setAsking(false);

  function dismiss(): void {
    if (busy) return;
    if (unsaved) setAsking(true);
    else onClose();
  }

  const actions = asking ? (
    <>
      <Text variant="strong" role="alert">
        {t('unsaved.question')}
      </Text>
      <Button label={t('unsaved.keep')} onPress={() => setAsking(false)} />
      <Button label={t('unsaved.discard')} variant="danger" onPress={onClose} />
    </>
  ) : (
    footer
  );

  return (
    <Modal
      visible={isShown}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { paddingTop: insets.top + spacing.md }]}
      >
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={dismiss}
        />
        <Animated.View style={[styles.sheet, !still && RISE]} onAccessibilityEscape={dismiss}>
          <TextScaleCap max={HEADER_TEXT_SCALE}>
            <View style={styles.header}>
              <Text variant="heading" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} disabled={busy} onPress={dismiss} />
            </View>
          </TextScaleCap>
          <ScrollArea
            style={styles.scroll}
            contentContainerStyle={[
              styles.content,
              !actions && { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            {children}
          </ScrollArea>
          {/* The sheet covers the tab bar, so its footer must clear the home bar itself. */}
          <BottomTabBarHeightContext value={0}>
            {!!actions && <Footer>{actions}</Footer>}
          </BottomTabBarHeightContext>
        </Animated.View>
      </KeyboardAvoidingView>
      {isShown && <ToastHost />}
    </Modal>
  );
}
