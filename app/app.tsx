import Ionicons from '@expo/vector-icons/Ionicons';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_700Bold } from '@expo-google-fonts/rubik/700Bold';
import { Rubik_800ExtraBold } from '@expo-google-fonts/rubik/800ExtraBold';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { RecoveryScreen } from '@/components/status/recovery-screen';
import { ServicesContext, type Services } from '@/hooks/use-services';
import { DEFAULT_SETTINGS } from '@/store/slices/settings';

import { LoadedApp } from './loaded-app';
import { ThemeProvider } from './theme-provider';
import { useStoreLoader } from './use-store-loader';

const FONT_ASSETS = {
  Rubik_400Regular,
  Rubik_700Bold,
  Rubik_800ExtraBold,
  IBMPlexMono_500Medium,
  ...Ionicons.font,
};

export function App({ services }: { services: Services }): ReactNode {
  // In this order, storage is already being read while the fonts are requested.
  const { openedStore, failure, retry } = useStoreLoader(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <ServicesContext value={services}>
          {openedStore && (
            <StoreProvider store={openedStore.store}>
              <LoadedApp onFirstFrame={openedStore.finishLoading} />
            </StoreProvider>
          )}
          {failure && (
            <ThemeProvider settings={DEFAULT_SETTINGS}>
              <RecoveryScreen failure={failure} onRetry={retry} />
            </ThemeProvider>
          )}
        </ServicesContext>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
