import { useTranslation } from 'react-i18next';

import { AlertPermissionNotice } from '../../components/account/AlertPermissionNotice';
import { CATEGORY_ICONS } from '../../components/account/NotificationCard';
import { Caption, ListGroup } from '../../components/base';
import { QueryView } from '../../components/feedback';
import { SwitchRow } from '../../components/forms';
import { Screen } from '../../components/navigation';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { useNotificationSettings, useUpdateNotificationSettings } from '../../hooks/notifications';

const CATEGORIES = ['bids', 'introductions', 'listings', 'questions', 'favourites', 'credit'];

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const settingsQuery = useNotificationSettings();
  return (
    <Screen title={t('account.rows.NotificationSettings')}>
      <AlertPermissionNotice />
      <QueryView query={settingsQuery}>
        {(settings) => (
          <>
            <CategoryGroup
              title={t('notifications.alertsTitle')}
              settings={settings}
              listName="muted_alerts"
            />
            <CategoryGroup
              title={t(user.email ? 'notifications.emailTitle' : 'notifications.smsTitle')}
              settings={settings}
              listName="muted_messages"
            />
            <Caption>{t('notifications.settingsFootnote')}</Caption>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function CategoryGroup({ title, settings, listName }) {
  const { t } = useTranslation();
  const toast = useToast();
  const updateSettings = useUpdateNotificationSettings();
  const mutedCategories = settings[listName];

  function setCategoryEnabled(category, isEnabled) {
    const otherCategories = mutedCategories.filter((muted) => muted !== category);
    const nextCategories = isEnabled ? otherCategories : [...otherCategories, category];
    updateSettings.mutate(
      { ...settings, [listName]: nextCategories },
      { onError: toast.showError },
    );
  }

  return (
    <ListGroup title={title}>
      {CATEGORIES.map((category) => (
        <SwitchRow
          key={category}
          icon={CATEGORY_ICONS[category]}
          title={t(`notifications.categories.${category}`)}
          value={!mutedCategories.includes(category)}
          onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
        />
      ))}
    </ListGroup>
  );
}
