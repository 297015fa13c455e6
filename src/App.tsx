import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { FirstLaunchSheet } from '@/components/legal/FirstLaunchSheet';
import { LanguageProvider } from '@/contexts/LanguageContext';
import { RecordsContext } from '@/contexts/RecordsContext';
import { ServicesContext, type Services } from '@/contexts/ServicesContext';
import { SnackbarProvider } from '@/contexts/SnackbarContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useLoadedRecords } from '@/hooks/useLoadedRecords';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ErrorScreen } from '@/screens/ErrorScreen';
import { FONT_ASSETS } from '@/styles/fonts';

void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const records = useLoadedRecords(services.storage);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the handbook is still readable, in the system font.
  const isReady = records !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <RecordsContext value={records}>
        <ThemeProvider>
          <LanguageProvider>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <GestureHandlerRootView>
                {/* The header is dark in both themes. */}
                <StatusBar style="light" />
                <SnackbarProvider>
                  <ErrorBoundary Fallback={ErrorScreen}>
                    <RootNavigator />
                    <FirstLaunchSheet />
                  </ErrorBoundary>
                </SnackbarProvider>
              </GestureHandlerRootView>
            </SafeAreaProvider>
          </LanguageProvider>
        </ThemeProvider>
      </RecordsContext>
    </ServicesContext>
  );
}
