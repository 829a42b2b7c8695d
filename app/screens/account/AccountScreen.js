import AtSign from 'lucide-react-native/icons/at-sign';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import Gavel from 'lucide-react-native/icons/gavel';
import Handshake from 'lucide-react-native/icons/handshake';
import Heart from 'lucide-react-native/icons/heart';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageRow } from '../../components/account/LanguageRow';
import { NotificationBell } from '../../components/account/NotificationBell';
import { ProfileCard } from '../../components/account/ProfileCard';
import { SignOutSheet } from '../../components/account/SignOutSheet';
import { ListGroup, ListRow, Notice } from '../../components/base';
import { Screen, TabHeader } from '../../components/navigation';
import { useSession } from '../../context/SessionContext';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const isMember = Boolean(user?.is_profile_complete);

  function renderRouteRow(routeName, icon, tone) {
    return (
      <ListRow
        icon={icon}
        tone={tone}
        title={t(`account.rows.${routeName}`)}
        onPress={() => navigation.navigate(routeName)}
      />
    );
  }

  return (
    <Screen header={<TabHeader title={t('common.tabs.Account')} trailing={<NotificationBell />} />}>
      <ProfileCard />
      {Boolean(user?.suspended_at) && (
        <Notice
          tone="error"
          icon={Ban}
          title={t('account.suspendedTitle')}
          message={t('account.suspendedMessage', { reason: user.suspension_reason })}
        />
      )}
      {isMember && (
        <ListGroup title={t('account.groups.activity')}>
          {renderRouteRow('MyBids', Gavel)}
          {renderRouteRow('Introductions', Handshake)}
          {renderRouteRow('Favourites', Heart)}
          {renderRouteRow('MyInquiries', Sparkles)}
        </ListGroup>
      )}
      <ListGroup title={t('account.groups.settings')}>
        {isMember && renderRouteRow('Contacts', AtSign)}
        {isMember && renderRouteRow('NotificationSettings', Bell)}
        <LanguageRow />
      </ListGroup>
      <ListGroup title={t('account.groups.about')}>
        {renderRouteRow('Services', LayoutGrid)}
        {renderRouteRow('PartnerApplication', Building)}
        {renderRouteRow('PrivacyPolicy', Lock)}
        {renderRouteRow('Terms', ScrollText)}
      </ListGroup>
      {user && (
        <ListGroup>
          <ListRow
            icon={LogOut}
            tone="neutral"
            title={t('account.signOut')}
            onPress={() => setIsConfirmingSignOut(true)}
          />
          {renderRouteRow('DeleteAccount', Trash, 'error')}
        </ListGroup>
      )}
      {isConfirmingSignOut && <SignOutSheet onClose={() => setIsConfirmingSignOut(false)} />}
    </Screen>
  );
}
