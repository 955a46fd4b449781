import {createContext, useContext, type ReactElement, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import type {Preferences} from '../services/preferences/preferenceService';
import {DARK_COLORS, LIGHT_COLORS, type Colors} from '../theme/colors';

const ThemeContext = createContext(LIGHT_COLORS);

interface Props {
  theme: Preferences['theme'];
  children: ReactNode;
}

export function ThemeProvider({theme, children}: Props): ReactElement {
  const systemTheme = useColorScheme();
  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_COLORS : LIGHT_COLORS}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useColors(): Colors {
  return useContext(ThemeContext);
}
