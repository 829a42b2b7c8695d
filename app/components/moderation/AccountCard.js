import { useTranslation } from 'react-i18next';

import { getAccountName } from '../../domain/reports';
import { formatDate } from '../../i18n/dates';
import { ContactRow } from '../account/ContactRow';
import { Caption, Card, Column, DetailRow, Divider, SectionHeader, Tag } from '../base';

/** Who an account is, and how the operator reaches them. */
export function AccountCard({ title, account, children }) {
  const { t } = useTranslation();
  const suspendedTag = <Tag tone="error" label={t('moderation.account.suspended')} />;
  return (
    <Column gap="sm">
      <SectionHeader title={title} trailing={account.suspended_at ? suspendedTag : null} />
      <Card>
        <ContactRow contact={{ ...account, full_name: getAccountName(account) }} />
        <Divider />
        {account.id_type ? (
          <DetailRow label={t(`common.idTypes.${account.id_type}`)} value={account.id_number} />
        ) : (
          <Caption>{t('moderation.account.incompleteProfile')}</Caption>
        )}
        {children}
        <DetailRow label={t('moderation.account.since')} value={formatDate(account.created_at)} />
      </Card>
    </Column>
  );
}
