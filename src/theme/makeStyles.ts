import { StyleSheet } from 'react-native';
import { useTheme, type Theme } from './ThemeProvider';

/** Gives a hook for styles that depend on the theme. They are built once for each theme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const built = new Map<Theme, T>();

  function stylesFor(theme: Theme): T {
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return stylesFor(useTheme());
  };
}
