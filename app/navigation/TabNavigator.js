import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../components/navigation/TabBar';
import { useSession } from '../context/SessionContext';
import { AccountScreen } from '../screens/account/AccountScreen';
import { AdvisorScreen } from '../screens/advisor/AdvisorScreen';
import { CreditScreen } from '../screens/credit/CreditScreen';
import { DealerScreen } from '../screens/dealer/DealerScreen';
import { DocumentsScreen } from '../screens/documents/DocumentsScreen';
import { ExploreScreen } from '../screens/explore/ExploreScreen';
import { OperatorScreen } from '../screens/operator/OperatorScreen';
import { SellScreen } from '../screens/sell/SellScreen';
import { tabs } from './tabs';

const Tabs = createBottomTabNavigator();

const TAB_SCREEN_GETTERS = {
  Explore: () => ExploreScreen,
  Sell: () => SellScreen,
  Credit: () => CreditScreen,
  Documents: () => DocumentsScreen,
  Dealer: () => DealerScreen,
  Advisor: () => AdvisorScreen,
  Operator: () => OperatorScreen,
  Account: () => AccountScreen,
};

export function TabNavigator() {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {tabs
        .filter(({ role }) => !role || role === user?.role)
        .map(({ name, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            getComponent={TAB_SCREEN_GETTERS[name]}
            options={{ title: t(`common.tabs.${name}`), icon }}
          />
        ))}
    </Tabs.Navigator>
  );
}

function renderTabBar(props) {
  return <TabBar {...props} />;
}
