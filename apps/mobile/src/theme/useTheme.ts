import { useColorScheme, type StyleSheet } from 'react-native';
import { usePreferenceStore } from '@/store/preferenceStore';
import { darkTheme, lightTheme, type Theme } from './tokens';

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const appearance = usePreferenceStore((state) => state.appearance);
  return (appearance === 'system' ? systemScheme : appearance) === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once per theme, and returns the hook that picks the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = buildStyles(lightTheme);
  const darkStyles = buildStyles(darkTheme);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
