import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { STRINGS } from '../../constants/strings.js';
import { useSession } from '../../context/SessionContext.jsx';
import { useServiceWakeLock } from '../../hooks/useServiceWakeLock.js';
import { useSyncEvents } from '../../hooks/useSyncEvents.js';
import MessagePanel from '../ui/MessagePanel.jsx';
import PillButton from '../ui/PillButton.jsx';
import ScrollPage from '../ui/ScrollPage.jsx';

const FONT_ASSETS = { DMSans_400Regular, DMSans_500Medium, DMSans_700Bold, ...MaterialIcons.font };

const routeModules = require.context('../../app', true, /\.jsx$/);

/** Keeps the splash screen until fonts and storage have loaded, then mounts the router. */
export default function SessionGate() {
  const { client, phase, account } = useSession();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoaded = (areFontsLoaded || fontError !== null) && phase !== 'loading';
  useSyncEvents();
  useServiceWakeLock();

  useEffect(() => {
    if (isLoaded) hideSplashScreen();
  }, [isLoaded]);

  if (!isLoaded) return null;
  if (phase === 'load_failed') {
    return (
      <ScrollPage>
        <MessagePanel icon="lock" title={STRINGS.failure.load} detail={STRINGS.failure.loadHint}>
          <PillButton label={STRINGS.common.retry} onPress={client.load} />
        </MessagePanel>
      </ScrollPage>
    );
  }
  // The key discards every screen and its state when the monitor changes.
  return <ExpoRoot key={account?.monitor.id} context={routeModules} />;
}
