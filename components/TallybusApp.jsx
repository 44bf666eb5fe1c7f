import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AdaptersContext } from '../context/AdaptersContext.js';
import { AppearanceProvider } from '../context/AppearanceContext.jsx';
import { SessionProvider } from '../context/SessionContext.jsx';
import SessionGate from './shell/SessionGate.jsx';
import ToastHost from './shell/ToastHost.jsx';

preventAutoHideAsync();

/** The whole app. Each entry point renders it with its own `adapters`. */
export default function TallybusApp({ adapters }) {
  return (
    <GestureHandlerRootView>
      <AdaptersContext value={adapters}>
        <SessionProvider>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppearanceProvider>
              <StatusBar style="auto" />
              <SessionGate />
              <ToastHost />
            </AppearanceProvider>
          </SafeAreaProvider>
        </SessionProvider>
      </AdaptersContext>
    </GestureHandlerRootView>
  );
}
