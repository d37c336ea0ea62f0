import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { THEMES } from '@/constants/design';
import { ThemeContext } from '@/contexts/ThemeContext';
import type { Settings } from '@/lib/settings/settings';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Supplies the fonts and colours, and hides the splash screen when they are ready. */
export function AppTheme({ preference, children }: { preference: Settings['theme']; children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];
  const { background } = theme.colors;
  const navigationTheme = useMemo(() => {
    const baseTheme = theme.scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [theme.scheme, background]);

  useEffect(() => void setBackgroundColorAsync(background), [background]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  const barIconStyle = theme.scheme === 'dark' ? 'light' : 'dark';
  return (
    <ThemeContext value={theme}>
      <StatusBar style={barIconStyle} />
      <NavigationBar style={barIconStyle} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
