import Ionicons from '@expo/vector-icons/Ionicons';
import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import { Lexend_800ExtraBold } from '@expo-google-fonts/lexend/800ExtraBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/states/crash-boundary';
import { queryClient } from './core/cache/queries';
import { handIn, type Outside, outside } from './core/outside';
import { usePreferences } from './core/preferences';
import { openPath } from './core/routing/links';
import { watchConnection } from './core/server/online';
import { runSession } from './core/session/session';
import { useSession } from './core/session/session-state';
import { type Theme, ThemeContext, themes } from './core/theme';
import { Navigation } from './navigation/navigation';

const FONTS = {
  Lexend_400Regular,
  Lexend_600SemiBold,
  Lexend_700Bold,
  Lexend_800ExtraBold,
  // Android draws a map pin once, so its glyph must be there by then.
  ...Ionicons.font,
};

function useChosenTheme(): Theme {
  const { appearance } = usePreferences();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  useEffect(() => outside().system.setAppearance(appearance), [appearance]);
  return themes[appearance === 'system' ? systemScheme : appearance];
}

function App(): ReactNode {
  const theme = useChosenTheme();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const stage = useSession((session) => session.stage);
  const isReady = (fontsLoaded || fontError !== null) && stage !== 'restoring';

  useEffect(() => watchConnection(), []);
  useEffect(() => runSession(), []);
  useEffect(() => outside().system.onLink(openPath), []);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.page }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ThemeContext value={theme}>
              <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
              <CrashBoundary>
                {/* The key drops every screen and sheet of one stage before the next begins. */}
                {isReady && <Navigation key={stage} stage={stage} />}
              </CrashBoundary>
            </ThemeContext>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Builds the app around the adapters that the entry point hands in. */
export function createApp(given: Outside): ComponentType {
  handIn(given);
  void preventAutoHideAsync();
  return App;
}
