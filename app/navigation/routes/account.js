import { ContactsScreen } from '../../screens/account/ContactsScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/account/EditProfileScreen';
import { LegalScreen } from '../../screens/account/LegalScreen';
import { NotificationSettingsScreen } from '../../screens/account/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/account/NotificationsScreen';

export const accountRoutes = [
  { name: 'Contacts', path: 'contacts', getComponent: () => ContactsScreen },
  { name: 'Notifications', path: 'notifications', getComponent: () => NotificationsScreen },
  {
    name: 'NotificationSettings',
    path: 'notification-settings',
    getComponent: () => NotificationSettingsScreen,
  },
  { name: 'PrivacyPolicy', path: 'privacy', getComponent: () => LegalScreen, isPublic: true },
  { name: 'Terms', path: 'terms', getComponent: () => LegalScreen, isPublic: true },
  // These two also serve a user whose profile is incomplete, and turn guests away themselves.
  { name: 'EditProfile', path: 'profile', getComponent: () => EditProfileScreen, isPublic: true },
  {
    name: 'DeleteAccount',
    path: 'delete-account',
    getComponent: () => DeleteAccountScreen,
    isPublic: true,
  },
];
