import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../hooks/useBottomInset';
import { spacing } from '@/theme';
import { Footer } from '../Footer/Footer';
import { ScrollArea } from '../ScrollArea/ScrollArea';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useStyles } from './styles';

interface Props extends ScreenHeaderProps {
  /** Stays under the content and above the keyboard. */
  footer?: ReactNode;
  /** False gives the children the bare area, for a FlatList or a map. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  footer,
  scroll = true,
  scrollRef,
  children,
  ...header
}: Props): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const bottom = footer ? 0 : bottomInset;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      {!!(header.title || header.onBack) && <ScreenHeader {...header} />}
      {scroll ? (
        <ScrollArea
          ref={scrollRef}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
        >
          {children}
        </ScrollArea>
      ) : (
        <View style={[styles.fill, { paddingBottom: bottom }]}>{children}</View>
      )}
      {!!footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}
