import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../feedback';

const ROLE_TABS = { dealer: 'Dealer', advisor: 'Advisor', operator: 'Operator' };

/** Tells a partner's staff member, or an operator, that they have nothing to apply for. */
export function StaffStatus({ user, onOpenTab }) {
  const { t } = useTranslation();
  const name = user.partner?.name;
  if (user.partner?.is_active === false) {
    return (
      <EmptyState
        icon={CirclePause}
        tone="neutral"
        title={t('moderation.apply.inactiveTitle', { name })}
        message={t('moderation.apply.inactiveMessage')}
        actionLabel={t('moderation.apply.openAccount')}
        onAction={() => onOpenTab('Account')}
      />
    );
  }
  const tabName = ROLE_TABS[user.role];
  return (
    <EmptyState
      icon={BadgeCheck}
      tone="success"
      title={t(`moderation.apply.staff.${user.role}.title`, { name })}
      message={t(`moderation.apply.staff.${user.role}.message`)}
      actionLabel={t('moderation.apply.openTab', { tab: t(`common.tabs.${tabName}`) })}
      onAction={() => onOpenTab(tabName)}
    />
  );
}
