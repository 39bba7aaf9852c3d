import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { MAX_APP_WIDTH, PALETTES, type Palette } from '../../constants/theme';
import { useSettings } from '../../stores/settings';

const PaletteContext = createContext<Palette>(PALETTES.light);

export const useColours = (): Palette => use(PaletteContext);

export function ThemeProvider({ children }: { children: ReactNode }) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const chosen = useSettings(({ theme }) => theme);
  return <PaletteContext value={PALETTES[chosen === 'system' ? system : chosen]}>{children}</PaletteContext>;
}

/** Everything inside takes the navy palette, in both themes. */
export function Navy({ children }: { children: ReactNode }) {
  return <PaletteContext value={PALETTES.navy}>{children}</PaletteContext>;
}

/** Returns a hook for a style sheet that depends on the palette. Each palette's sheet is made once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (colours: Palette) => Styles,
): () => Styles {
  const sheets = new Map(
    Object.values(PALETTES).map((palette) => [palette, StyleSheet.create(make(palette))]),
  );
  return function useStyles() {
    return sheets.get(useColours()) as Styles;
  };
}

/** The width of the app's column, which is narrower than a wide window. */
export const useAppWidth = (): number => Math.min(useWindowDimensions().width, MAX_APP_WIDTH);
