import { createContext, useContext } from 'react';
import { ACCENTS, SURFACES } from './tokens';

export type ColorScheme = 'light' | 'dark';

export interface Accent {
  fill: string;
  text: string;
  tint: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: (typeof SURFACES)[ColorScheme];
  accent: Accent;
  /** Returns the accent or tag colour at `colorIndex`. */
  getAccent(colorIndex: number, scheme?: ColorScheme): Accent;
  /** The index of `accent`. */
  accentIndex: number;
}

export function createTheme(scheme: ColorScheme, accentIndex: number): Theme {
  const getAccent = (colorIndex: number, accentScheme = scheme): Accent =>
    (ACCENTS[colorIndex] ?? ACCENTS[0])[accentScheme];
  return { scheme, colors: SURFACES[scheme], accent: getAccent(accentIndex), getAccent, accentIndex };
}

export const ThemeContext = createContext(createTheme('light', 0));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
