import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { NotificationCard } from '../../components/account/NotificationCard';
import { Button, IconButton, Row } from '../../components/base';
import { EmptyState, PagedList } from '../../components/feedback';
import { Header, Screen } from '../../components/navigation';
import { useToast } from '../../context/ToastContext';
import { useMarkAllRead, useNotifications, useOpenNotification } from '../../hooks/notifications';
import { openRoute } from '../../navigation/openRoute';

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const notifications = useNotifications();
  const openNotification = useOpenNotification();
  const markAllRead = useMarkAllRead();
  const hasUnread = notifications.data?.some((notification) => !notification.read_at);

  const settingsButton = (
    <IconButton
      icon={Settings}
      label={t('account.rows.NotificationSettings')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );

  return (
    <Screen
      header={<Header title={t('notifications.title')} trailing={settingsButton} />}
      isScrollable={false}
    >
      <PagedList
        query={notifications}
        gap="sm"
        header={
          hasUnread && (
            <Row justify="flex-end">
              <Button
                variant="link"
                isCompact
                label={t('notifications.markAllRead')}
                onPress={() => markAllRead.mutate(undefined, { onError: toast.showError })}
              />
            </Row>
          )
        }
        renderItem={({ item }) => (
          <NotificationCard notification={item} onPress={() => openNotification(item)} />
        )}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            actionLabel={t('notifications.emptyAction')}
            onAction={() => openRoute(navigation, 'Explore')}
          />
        }
      />
    </Screen>
  );
}
