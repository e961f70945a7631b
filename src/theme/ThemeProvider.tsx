import {
  createContext,
  useContext,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '@/services/services';
import { darkColours, lightColours, type Colours } from './colours';
import { TextScaleContext } from './textScale';
import { combineTextScales } from './typography';

export interface Theme {
  colours: Colours;
  dark: boolean;
}

export type Appearance = 'system' | 'light' | 'dark';

const lightTheme: Theme = { colours: lightColours, dark: false };
const darkTheme: Theme = { colours: darkColours, dark: true };

const ThemeContext = createContext(lightTheme);

interface Props {
  appearance: Appearance;
  /** The user's own setting, which multiplies the system's. */
  textScale: number;
  children: ReactNode;
}

export function ThemeProvider({ appearance, textScale, children }: Props): ReactElement {
  const { fontScale } = useServices();
  const systemScale = useSyncExternalStore(fontScale.subscribe, fontScale.get);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      <TextScaleContext value={combineTextScales(systemScale, textScale)}>
        {children}
      </TextScaleContext>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
