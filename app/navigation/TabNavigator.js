import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../components/navigation/TabBar';
import { useSession } from '../context/SessionContext';
import { tabs } from './tabs';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {tabs
        .filter(({ role }) => !role || role === user?.role)
        .map(({ name, component, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: t(`common.tabs.${name}`), icon }}
          />
        ))}
    </Tabs.Navigator>
  );
}

function renderTabBar(props) {
  return <TabBar {...props} />;
}
