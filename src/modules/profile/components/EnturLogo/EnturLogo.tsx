import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import logo from '@/assets/entur-logo.json';
import { useTheme } from '@/theme';
import { styles } from './styles';

const SIZE = 36;

/** Entur's terms ask for its logo beside the credit, whose text already names it for screen readers. */
export function EnturLogo(): ReactElement {
  const { dark } = useTheme();
  return (
    <View aria-hidden style={styles.logo}>
      <Svg width={SIZE} height={SIZE} viewBox={logo.viewBox}>
        <Path d={logo.letters} fill={dark ? logo.darkThemeColour : logo.lightThemeColour} />
        <Path d={logo.underline} fill={logo.underlineColour} />
      </Svg>
    </View>
  );
}
