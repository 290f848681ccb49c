import {
  DarkTheme,
  DefaultTheme,
  type NativeStackNavigationOptions,
  Stack,
  ThemeProvider,
} from 'expo-router';
import { useColorScheme } from 'react-native';

import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { motion } from '@/lib/theme/tokens';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: motion.fastMs,
  headerShown: false,
  contentStyle: { backgroundColor: 'transparent' },
};

/** Each page draws its own large title under a header that holds only the back button. */
const PAGE_OPTIONS: NativeStackNavigationOptions = {
  headerTitle: '',
  headerBackTitle: t('common.back'),
  headerShadowVisible: false,
};

export function RootStack() {
  const palette = usePalette();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = {
    ...baseTheme.colors,
    primary: palette.action,
    background: palette.canvas,
    card: palette.canvas,
    text: palette.text,
    border: palette.divider,
  };
  return (
    <ThemeProvider value={{ ...baseTheme, colors }}>
      <Stack
        screenOptions={({ route }) =>
          route.name.startsWith('(sheets)/')
            ? SHEET_OPTIONS
            : { ...PAGE_OPTIONS, headerTintColor: palette.action }
        }
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      </Stack>
    </ThemeProvider>
  );
}
