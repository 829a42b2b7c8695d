import { ContactsScreen } from '../../screens/account/ContactsScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/account/EditProfileScreen';
import { LegalScreen } from '../../screens/account/LegalScreen';
import { NotificationSettingsScreen } from '../../screens/account/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/account/NotificationsScreen';

export const accountRoutes = [
  { name: 'Contacts', path: 'contacts', component: ContactsScreen },
  { name: 'Notifications', path: 'notifications', component: NotificationsScreen },
  {
    name: 'NotificationSettings',
    path: 'notification-settings',
    component: NotificationSettingsScreen,
  },
  { name: 'PrivacyPolicy', path: 'privacy', component: LegalScreen, isPublic: true },
  { name: 'Terms', path: 'terms', component: LegalScreen, isPublic: true },
  // These two also serve a user whose profile is incomplete, and turn guests away themselves.
  { name: 'EditProfile', path: 'profile', component: EditProfileScreen, isPublic: true },
  { name: 'DeleteAccount', path: 'delete-account', component: DeleteAccountScreen, isPublic: true },
];
