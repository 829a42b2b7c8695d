import { createStackNavigator } from '@react-navigation/stack';
import { Fragment } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { MemberGate } from '../components/account/MemberGate';
import { NotificationAlerts } from '../components/account/NotificationAlerts';
import { useSession } from '../context/SessionContext';
import { usePrefetchExplore } from '../hooks/explore';
import { useStoredValue } from '../hooks/storedValue';
import { WELCOME_SEEN_KEY, WelcomeScreen } from '../screens/account/WelcomeScreen';
import { linking } from './linking';
import { NavigationShell } from './NavigationShell';
import { routes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

// `animation: 'none'` would give a covered screen `display: none`, where a FlashList measures its
// rows as empty and loses its scroll offset.
const INSTANT_TRANSITION = { animation: 'timing', config: { duration: 0 } };
const INSTANT_TRANSITIONS = { open: INSTANT_TRANSITION, close: INSTANT_TRANSITION };

export function RootNavigator({ areFontsReady, SignInExtras, onReady }) {
  const { user } = useSession();
  const welcomeSeen = useStoredValue(WELCOME_SEEN_KEY);
  const isMotionReduced = useReducedMotion();
  // The first request is in flight while the fonts load and the navigators mount.
  usePrefetchExplore();
  if (!areFontsReady || welcomeSeen.isLoading) return null;

  return (
    <NavigationShell linking={linking} onReady={onReady} SignInExtras={SignInExtras}>
      <Stack.Navigator
        initialRouteName={user || welcomeSeen.value ? 'Tabs' : 'Welcome'}
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          ...(isMotionReduced && { transitionSpec: INSTANT_TRANSITIONS }),
        }}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {routes.map(({ name, getComponent, options, isPublic }) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={options}
            layout={isPublic ? renderPublicLayout : renderMemberLayout}
          />
        ))}
      </Stack.Navigator>
      {user && <NotificationAlerts />}
    </NavigationShell>
  );
}

function renderPublicLayout({ route, children }) {
  return <Fragment key={getRecordKey(route)}>{children}</Fragment>;
}

function renderMemberLayout({ route, children }) {
  return <MemberGate key={getRecordKey(route)}>{children}</MemberGate>;
}

/**
 * A link or an alert that opens the current screen only replaces its params. This key remounts the
 * screen for another record, which must not inherit an open sheet or typed values.
 */
function getRecordKey({ params = {} }) {
  return Object.keys(params)
    .filter((name) => name.endsWith('Id'))
    .map((name) => params[name])
    .join();
}
