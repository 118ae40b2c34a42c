import {useColorScheme} from 'react-native';
import {DARK_THEME, LIGHT_THEME} from '../theme/theme';
import type {Theme} from '../theme/theme';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
