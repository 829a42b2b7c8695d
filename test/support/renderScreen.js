import { useIsRestoring } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { AppProviders } from '../../app/AppProviders';
import { USER_STORAGE_KEY } from '../../app/context/SessionContext';
import { NavigationShell } from '../../app/navigation/NavigationShell';
import { createPrivateStorage } from '../../app/services/privateStorage';
import { createFakeDevice } from './fakeDevice';
import { server } from './server';
import { TestStack } from './TestStack';

const PUSHED_STATE = {
  index: 1,
  routes: [{ name: 'PreviousScreen' }, { name: 'ScreenUnderTest' }],
};

/** Appears once the session and the query cache have loaded from storage. */
function ReadyMarker() {
  return useIsRestoring() ? null : <View testID="screen-ready" />;
}

/**
 * Renders one screen inside the real providers, as `user` or as a guest.
 * `adapters` are added to the fake device. The returned `navigate` mock records `(name, params)`
 * for each route that the screen opens, and `("goBack")`. With `isPushed` the screen is above
 * another one, so going back really removes it.
 */
export async function renderScreen(Component, { user, params, isOnline, isPushed, adapters } = {}) {
  const device = { ...createFakeDevice({ token: user && 'token-1', isOnline }), ...adapters };
  const navigate = jest.fn();
  if (user) {
    await createPrivateStorage().setItem(USER_STORAGE_KEY, user);
    server.onGet('/me').reply(200, user);
  }

  function recordAction({ type, payload }) {
    if (type === 'GO_BACK') navigate('goBack');
    else navigate(payload?.name, payload?.params);
  }

  render(
    <AppProviders device={device}>
      <NavigationShell
        initialState={isPushed ? PUSHED_STATE : undefined}
        onUnhandledAction={recordAction}
      >
        <ReadyMarker />
        <TestStack.Navigator>
          <TestStack.Screen name="ScreenUnderTest" component={Component} initialParams={params} />
          <TestStack.Screen name="PreviousScreen" listeners={{ focus: () => navigate('goBack') }}>
            {() => null}
          </TestStack.Screen>
        </TestStack.Navigator>
      </NavigationShell>
    </AppProviders>,
  );
  await screen.findByTestId('screen-ready');

  function emitLiveEvent(event) {
    act(() => device.network.sockets.at(-1).onmessage({ data: JSON.stringify(event) }));
  }

  return { device, navigate, emitLiveEvent };
}
