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
import { CrashBoundary } from '../components/CrashBoundary';
import { StoresContext } from '../context/stores';
import { useStores } from '../hooks/useStores';
import { Navigation } from './Navigation';
import { NamePrompt } from './screens/NamePrompt';
import { SignIn } from './screens/SignIn';
import { WorkspaceProvider } from './WorkspaceProvider';

const FONTS = { SpaceGrotesk_400Regular, SpaceGrotesk_500Medium, SpaceGrotesk_700Bold };

SplashScreen.preventAutoHideAsync();

function SessionRouter() {
  const { user, workspace, endReason } = useStore(useStores().session);
  // Navigation state by user id, so that an expired session returns to the same screen.
  const [savedStates] = useState(() => new Map());
  if (!workspace) return <SignIn endReason={endReason} />;

  return (
    <WorkspaceProvider key={workspace.id} workspace={workspace}>
      {user.displayName ? (
        <Navigation
          initialState={endReason === 'signOut' ? undefined : savedStates.get(user.id)}
          onStateChange={(state) => savedStates.set(user.id, state)}
        />
      ) : (
        <NamePrompt />
      )}
    </WorkspaceProvider>
  );
}

export function App({ stores }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isRestored = useStore(stores.session, (state) => state.isRestored);
  const isReady = isRestored && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <StoresContext value={stores}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <CrashBoundary>{isReady && <SessionRouter />}</CrashBoundary>
      </SafeAreaProvider>
    </StoresContext>
  );
}
