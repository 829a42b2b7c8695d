import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';

import { AccountScreen } from '../screens/account/AccountScreen';
import { AdvisorScreen } from '../screens/advisor/AdvisorScreen';
import { CreditScreen } from '../screens/credit/CreditScreen';
import { DealerScreen } from '../screens/dealer/DealerScreen';
import { DocumentsScreen } from '../screens/documents/DocumentsScreen';
import { ExploreScreen } from '../screens/explore/ExploreScreen';
import { OperatorScreen } from '../screens/operator/OperatorScreen';
import { SellScreen } from '../screens/sell/SellScreen';

export const tabs = [
  { name: 'Explore', component: ExploreScreen, icon: Search },
  { name: 'Sell', component: SellScreen, icon: Tag },
  { name: 'Credit', component: CreditScreen, icon: Landmark },
  { name: 'Documents', component: DocumentsScreen, icon: FileText },
  { name: 'Dealer', component: DealerScreen, icon: Store, role: 'dealer' },
  { name: 'Advisor', component: AdvisorScreen, icon: BriefcaseBusiness, role: 'advisor' },
  { name: 'Operator', component: OperatorScreen, icon: LayoutDashboard, role: 'operator' },
  { name: 'Account', component: AccountScreen, icon: CircleUserRound },
];
