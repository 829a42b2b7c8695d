import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '../../i18n/errorText';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const isOffline = error.code === 'no_connection';
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      tone="neutral"
      title={t(isOffline ? 'common.noConnection' : 'common.loadFailed')}
      message={isOffline ? t('common.checkConnection') : getErrorText(error)}
      actionLabel={t('common.retry')}
      onAction={() => onRetry()}
    />
  );
}
