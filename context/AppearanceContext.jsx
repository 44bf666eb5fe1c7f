import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { APPEARANCES } from '../theme.js';

const AppearanceContext = createContext(APPEARANCES.light);

export function AppearanceProvider({ children }) {
  const appearance = useColorScheme() === 'dark' ? APPEARANCES.dark : APPEARANCES.light;
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

/** Returns `{ isDark, colors, tones }` for the phone's colour scheme. */
export function useAppearance() {
  return use(AppearanceContext);
}
