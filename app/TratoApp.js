import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import { AppProviders } from './AppProviders';
import { fontAssets } from './design-system/fontAssets';
import { restoreLanguage } from './i18n/language';
import { RootNavigator } from './navigation/RootNavigator';
import { setServerUrl } from './services/apiClient';

SplashScreen.preventAutoHideAsync();

/**
 * `device` holds the adapters over native modules.
 * `SignInExtras`, if given, is rendered at the end of the sign-in sheet.
 */
export function TratoApp({ serverUrl, device, SignInExtras }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isLanguageReady, setIsLanguageReady] = useState(false);

  useEffect(() => {
    setServerUrl(serverUrl);
    Promise.allSettled([restoreLanguage()]).then(() => setIsLanguageReady(true));
  }, [serverUrl]);

  // The session sends the current language to the server, so it starts after the restore.
  if (!isLanguageReady) return null;
  return (
    <AppProviders device={device}>
      <StatusBar style="dark" />
      <RootNavigator
        areFontsReady={areFontsLoaded || fontError !== null}
        SignInExtras={SignInExtras}
        onReady={SplashScreen.hide}
      />
    </AppProviders>
  );
}
