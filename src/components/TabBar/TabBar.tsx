import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { estimateCharactersPerLine, spacing, useTextScale } from '@/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

/** VoiceOver knows no tab role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

type Solid<Name> = Name extends `${infer Base extends IconName}-outline` ? Base : never;

interface Props extends BottomTabBarProps {
  /** Each route's solid icon. Tabs that are not open show its outline. */
  icons: Record<string, Solid<IconName>>;
  hidden?: boolean;
}

/** Labels come from each screen's `title`. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  icons,
  hidden,
}: Props): ReactElement {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const tabWidth = useSafeAreaFrame().width / state.routes.length - spacing.sm;
  const maxLabelLength = estimateCharactersPerLine(tabWidth, useTextScale());

  const tabs = state.routes.map((route, index) => ({
    route,
    label: descriptors[route.key]?.options.title ?? route.name,
    icon: icons[route.name],
    open: index === state.index,
  }));
  const labelsFit = tabs.every(({ label }) => label.length <= maxLabelLength);

  function press({ route, open }: (typeof tabs)[number]): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!open && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}>
      {!hidden && (
        <View
          role="tablist"
          style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
        >
          {tabs.map(tab => {
            const tone = tab.open ? 'primary' : 'muted';
            return (
              <Touchable
                key={tab.route.key}
                label={tab.label}
                role={TAB_ROLE}
                aria-selected={tab.open}
                onPress={() => press(tab)}
                style={styles.tab}
              >
                <View style={[styles.pill, tab.open && styles.openPill]}>
                  {tab.icon && (
                    <Icon name={tab.open ? tab.icon : `${tab.icon}-outline`} tone={tone} />
                  )}
                </View>
                {labelsFit && (
                  <Text variant={tab.open ? 'strong' : 'body'} tone={tone}>
                    {tab.label}
                  </Text>
                )}
              </Touchable>
            );
          })}
        </View>
      )}
    </View>
  );
}
