import { loadAsync as loadFonts } from 'expo-font';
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
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    setServerUrl(serverUrl);
    Promise.allSettled([loadFonts(fontAssets), restoreLanguage()]).then(() => setIsReady(true));
  }, [serverUrl]);

  if (!isReady) return null;
  return (
    <AppProviders device={device}>
      <StatusBar style="dark" />
      <RootNavigator SignInExtras={SignInExtras} onReady={SplashScreen.hide} />
    </AppProviders>
  );
}
