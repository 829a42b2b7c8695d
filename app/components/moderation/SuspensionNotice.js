import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n/dates';
import { Notice } from '../base';

export function SuspensionNotice({ account }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      title={t('moderation.suspension.since', { date: formatDate(account.suspended_at) })}
      message={account.suspension_reason}
    />
  );
}
