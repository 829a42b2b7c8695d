import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { useRequireMember } from '../../context/SignInContext';
import { IconButton } from '../base';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  return (
    <IconButton
      icon={Bell}
      variant="outlined"
      label={t('account.notifications')}
      onPress={() => requireMember(() => navigation.navigate('Notifications'))}
    />
  );
}
