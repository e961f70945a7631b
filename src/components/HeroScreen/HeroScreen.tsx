import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StatusBar, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../hooks/useBottomInset';
import { spacing } from '@/theme';
import { FjordSkyline } from '../FjordSkyline/FjordSkyline';
import { Footer } from '../Footer/Footer';
import { IconButton } from '../IconButton/IconButton';
import { ScrollArea } from '../ScrollArea/ScrollArea';
import { Text } from '../Text/Text';
import { TextScaleCap } from '../TextScaleCap/TextScaleCap';
import { useStyles } from './styles';

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** On the green, above the title, such as the Wordmark. */
  top?: ReactNode;
  /** On the green, under the title, such as a search card. */
  hero?: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function HeroScreen({
  title,
  subtitle,
  onBack,
  top,
  hero,
  footer,
  scrollRef,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const inNavigator = useContext(NavigationContext) !== undefined;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {inNavigator ? <LightStatusBarWhileFocused /> : <StatusBar barStyle="light-content" />}
      <View style={[styles.green, { height: insets.top }]} />
      <ScrollArea ref={scrollRef} bounces={false} contentContainerStyle={styles.page}>
        <View style={styles.green}>
          <View style={styles.hero}>
            {onBack && (
              <IconButton
                icon="arrow-back"
                tone="onHero"
                label={t('back')}
                onPress={() => onBack()}
                style={styles.back}
              />
            )}
            {top}
            <TextScaleCap>
              <View style={styles.titles}>
                <Text variant="title" tone="onHero" role="heading">
                  {title}
                </Text>
                {!!subtitle && <Text tone="onHeroMuted">{subtitle}</Text>}
              </View>
            </TextScaleCap>
            {hero}
          </View>
          <FjordSkyline />
        </View>
        <View style={[styles.sheet, { paddingBottom: (footer ? 0 : bottomInset) + spacing.lg }]}>
          {children}
        </View>
      </ScrollArea>
      {!!footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

/** Tabs stay mounted when they are left, and the next one may be white. */
function LightStatusBarWhileFocused(): ReactElement | null {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
