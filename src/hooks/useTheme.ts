import {createContext, useContext} from 'react';
import {LIGHT_THEME} from '../theme/theme';
import type {Theme} from '../theme/theme';

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
