import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/network';
import { formatTimeAgo } from '../../i18n/dates';
import { Caption, Icon, Row } from '../base';

/** Says how old the shown data is, while it cannot be refreshed. */
export function CacheAge({ query }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!query.dataUpdatedAt || !(isOffline || query.error)) return null;
  return (
    <Row gap="sm">
      <Icon icon={Clock} size={14} color="secondaryText" />
      <Caption flex={1}>
        {t('common.savedAgo', { timeAgo: formatTimeAgo(query.dataUpdatedAt).toLowerCase() })}
      </Caption>
    </Row>
  );
}
