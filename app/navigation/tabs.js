import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';

/** The screens are in TabNavigator, because they import this list through `openRoute`. */
export const tabs = [
  { name: 'Explore', icon: Search },
  { name: 'Sell', icon: Tag },
  { name: 'Credit', icon: Landmark },
  { name: 'Documents', icon: FileText },
  { name: 'Dealer', icon: Store, role: 'dealer' },
  { name: 'Advisor', icon: BriefcaseBusiness, role: 'advisor' },
  { name: 'Operator', icon: LayoutDashboard, role: 'operator' },
  { name: 'Account', icon: CircleUserRound },
];
