import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useDevice } from '../../context/DeviceContext';
import { useAlertPermission } from '../../hooks/notifications';
import { Button, Notice } from '../base';

export function AlertPermissionNotice() {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const { data: status, refetch } = useAlertPermission();
  if (status === undefined || status === 'granted') return null;

  async function requestPermission() {
    await notifications.register();
    await refetch();
  }

  const isDenied = status === 'denied';
  return (
    <Notice icon={BellOff} tone="warning" message={t('notifications.permissionMissing')}>
      <Button
        variant="link"
        isCompact
        label={t(isDenied ? 'notifications.openSettings' : 'notifications.allowAlerts')}
        onPress={isDenied ? () => Linking.openSettings() : requestPermission}
      />
    </Notice>
  );
}
