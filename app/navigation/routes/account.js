import { EditProfileScreen } from '../../screens/account/EditProfileScreen';

export const accountRoutes = [
  { name: 'EditProfile', path: 'profile', component: EditProfileScreen, isPublic: true },
];
