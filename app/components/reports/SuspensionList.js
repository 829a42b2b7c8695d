import { useNavigation } from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { getAccountName } from '../../domain/reports';
import { useSuspendedUsers } from '../../hooks/reports';
import { ContactRow } from '../account/ContactRow';
import { Card } from '../base';
import { EmptyState, PagedList } from '../feedback';
import { LiftSuspensionButton } from '../moderation/LiftSuspensionButton';
import { SuspensionNotice } from '../moderation/SuspensionNotice';

export function SuspensionList({ header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSuspendedUsers();
  return (
    <PagedList
      query={query}
      header={header}
      renderItem={({ item }) => <SuspensionCard account={item} />}
      empty={
        <EmptyState
          icon={UserCheck}
          tone="success"
          title={t('moderation.reports.empty.suspended.title')}
          message={t('moderation.reports.empty.suspended.message')}
          actionLabel={t('moderation.accounts.introTitle')}
          onAction={() => navigation.navigate('OperatorAccounts')}
        />
      }
    />
  );
}

function SuspensionCard({ account }) {
  return (
    <Card>
      <ContactRow contact={{ ...account, full_name: getAccountName(account) }} />
      <SuspensionNotice account={account} />
      <LiftSuspensionButton account={account} variant="secondary" isCompact />
    </Card>
  );
}
