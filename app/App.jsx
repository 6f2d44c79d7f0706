import './globals.css';
import './browser.css';
import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ICON_FONT } from '../components/Icon';
import { CrashBoundary } from '../components/status/CrashBoundary';
import { StoresContext } from '../context/stores';
import { useStores } from '../hooks/useStores';
import { Navigation } from './Navigation';
import { createSavedNavigation } from './savedNavigation';
import { NamePrompt } from './screens/NamePrompt';
import { SignIn } from './screens/SignIn';
import { WorkspaceProvider } from './WorkspaceProvider';

const FONTS = {
  SpaceGrotesk_400Regular,
  SpaceGrotesk_500Medium,
  SpaceGrotesk_700Bold,
  ...ICON_FONT,
};

SplashScreen.preventAutoHideAsync();

function SessionRouter({ savedNavigation }) {
  const { user, workspace, endReason } = useStore(useStores().session);
  const hasSignedOut = !workspace && endReason === 'signOut';

  useEffect(() => {
    if (hasSignedOut) savedNavigation.clear();
  }, [savedNavigation, hasSignedOut]);

  if (!workspace) return <SignIn endReason={endReason} />;
  return (
    <WorkspaceProvider key={workspace.id} workspace={workspace}>
      {user.displayName ? <Navigation savedNavigation={savedNavigation} /> : <NamePrompt />}
    </WorkspaceProvider>
  );
}

/** A cached response that crashes a screen would do so on every restart. Offline it is kept. */
function evictLoadedCacheEntries({ session, connection }) {
  const cache = session.getState().workspace?.cache;
  if (!cache || connection.getState().isOffline) return;
  for (const key of cache.keys()) cache.delete(key);
}

export function App({ stores }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [savedNavigation] = useState(createSavedNavigation);
  const isRestored = useStore(stores.session, (state) => state.isRestored);
  const isReady = isRestored && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  function handleCrash() {
    evictLoadedCacheEntries(stores);
    savedNavigation.resetToToday();
  }

  return (
    <StoresContext value={stores}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <CrashBoundary onCrash={handleCrash}>
          {isReady && <SessionRouter savedNavigation={savedNavigation} />}
        </CrashBoundary>
      </SafeAreaProvider>
    </StoresContext>
  );
}
