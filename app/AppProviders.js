import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { DeviceContext } from './context/DeviceContext';
import { LiveProvider } from './context/LiveContext';
import { SessionBoundary } from './context/SessionBoundary';
import { ToastProvider } from './context/ToastContext';
import { useNetworkMonitor } from './hooks/network';

export function AppProviders({ device, children }) {
  useNetworkMonitor(device.network);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <ErrorBoundary crashReporter={device.crashReporter}>
              <ToastProvider>
                <SessionBoundary>
                  <LiveProvider>{children}</LiveProvider>
                </SessionBoundary>
              </ToastProvider>
            </ErrorBoundary>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
