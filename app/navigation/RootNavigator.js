import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { MemberGate } from '../components/account/MemberGate';
import { NotificationAlerts } from '../components/account/NotificationAlerts';
import { useSession } from '../context/SessionContext';
import { useStoredValue } from '../hooks/storedValue';
import { WELCOME_SEEN_KEY, WelcomeScreen } from '../screens/account/WelcomeScreen';
import { linking } from './linking';
import { NavigationShell } from './NavigationShell';
import { routes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

export function RootNavigator({ SignInExtras, onReady }) {
  const { user } = useSession();
  const welcomeSeen = useStoredValue(WELCOME_SEEN_KEY);
  const isMotionReduced = useReducedMotion();
  if (welcomeSeen.isLoading) return null;

  return (
    <NavigationShell linking={linking} onReady={onReady} SignInExtras={SignInExtras}>
      <Stack.Navigator
        initialRouteName={user || welcomeSeen.value ? 'Tabs' : 'Welcome'}
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          ...(isMotionReduced && { animation: 'none' }),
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
            layout={isPublic ? undefined : renderMemberLayout}
          />
        ))}
      </Stack.Navigator>
      {user && <NotificationAlerts />}
    </NavigationShell>
  );
}

function renderMemberLayout({ children }) {
  return <MemberGate>{children}</MemberGate>;
}
