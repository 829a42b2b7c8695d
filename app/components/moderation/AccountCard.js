import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n/dates';
import { ContactRow } from '../account/ContactRow';
import { Card, Column, DetailRow, Divider, SectionHeader, Tag } from '../base';

/** Who a reporter, a seller or an applicant is, and how the operator reaches them. */
export function AccountCard({ title, account }) {
  const { t } = useTranslation();
  const suspendedTag = <Tag tone="error" label={t('moderation.account.suspended')} />;
  return (
    <Column gap="sm">
      <SectionHeader title={title} trailing={account.suspended_at ? suspendedTag : null} />
      <Card>
        <ContactRow contact={account} />
        <Divider />
        <DetailRow label={t(`common.idTypes.${account.id_type}`)} value={account.id_number} />
        <DetailRow label={t('moderation.account.since')} value={formatDate(account.created_at)} />
      </Card>
    </Column>
  );
}
