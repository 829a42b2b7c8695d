import { useNavigation } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { useRequireMember } from '../../context/SignInContext';
import { NotificationBell } from '../account/NotificationBell';
import { IconButton, Logo, Row } from '../base';
import { TabHeader } from '../navigation';

export function ExploreHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  return (
    <TabHeader
      leading={<Logo />}
      trailing={
        <Row gap="sm">
          <IconButton
            icon={Gavel}
            variant="outlined"
            label={t('explore.myBids.title')}
            onPress={() => requireMember(() => navigation.navigate('MyBids'))}
          />
          <IconButton
            icon={Heart}
            variant="outlined"
            label={t('explore.favourites.title')}
            onPress={() => requireMember(() => navigation.navigate('Favourites'))}
          />
          <NotificationBell />
        </Row>
      }
    />
  );
}
