import { useTranslation } from 'react-i18next';

import { formatWholeNumber } from '../../domain/numbers';
import { Card, Column, DetailRow, Notice, SectionHeader } from '../base';
import { AccountCard } from './AccountCard';
import { SuspensionNotice } from './SuspensionNotice';

const ACTIVITY_NAMES = ['listings', 'bids', 'introductions', 'questions'];

/** Who an account is, and either its suspension or what one would end. */
export function AccountOverview({ account }) {
  const { t } = useTranslation();
  return (
    <>
      {account.suspended_at && <SuspensionNotice account={account} />}
      <AccountCard title={t(`moderation.accounts.roles.${account.role}`)} account={account}>
        {Boolean(account.partner_name) && (
          <DetailRow label={t('moderation.accounts.partner')} value={account.partner_name} />
        )}
      </AccountCard>
      {account.role === 'operator' && <Notice message={t('errors.user_is_operator')} />}
      {!account.suspended_at && account.role !== 'operator' && (
        <OpenActivity counts={account.open_counts} />
      )}
    </>
  );
}

function OpenActivity({ counts }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SectionHeader title={t('moderation.accounts.activityTitle')} />
      <Card>
        {ACTIVITY_NAMES.map((name) => (
          <DetailRow
            key={name}
            label={t(`moderation.accounts.activity.${name}`)}
            value={formatWholeNumber(counts[name])}
          />
        ))}
      </Card>
    </Column>
  );
}
