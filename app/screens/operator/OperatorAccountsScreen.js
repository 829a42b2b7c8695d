import UserSearch from 'lucide-react-native/icons/user-search';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { CacheAge, CardListSkeleton, EmptyState, QueryView } from '../../components/feedback';
import { AccountOverview } from '../../components/moderation/AccountOverview';
import { AccountSearchForm } from '../../components/moderation/AccountSearchForm';
import { LiftSuspensionButton } from '../../components/moderation/LiftSuspensionButton';
import { SuspendAccountButton } from '../../components/moderation/SuspendAccountButton';
import { Screen } from '../../components/navigation';
import { useAccountLookup } from '../../hooks/accountLookup';

export function OperatorAccountsScreen() {
  const { t } = useTranslation();
  const { query, searchAccount } = useAccountLookup();
  const account = query?.data?.account;

  return (
    <Screen
      title={t('moderation.accounts.title')}
      // Adding pull to refresh only after a search would remount the form.
      onRefresh={() => query?.refetch()}
      footer={account && account.role !== 'operator' && <SuspensionAction account={account} />}
    >
      <AccountSearchForm onSearch={searchAccount} />
      {query ? (
        <SearchResult query={query} />
      ) : (
        <EmptyState
          icon={UserSearch}
          title={t('moderation.accounts.introTitle')}
          message={t('moderation.accounts.introMessage')}
        />
      )}
    </Screen>
  );
}

function SearchResult({ query }) {
  const { t } = useTranslation();
  return (
    <>
      <CacheAge query={query} />
      <QueryView query={query} skeleton={<CardListSkeleton cardCount={2} />}>
        {({ account }) =>
          account ? (
            <AccountOverview account={account} />
          ) : (
            <EmptyState
              icon={UserX}
              tone="neutral"
              title={t('moderation.accounts.notFoundTitle')}
              message={t('moderation.accounts.notFoundMessage')}
            />
          )
        }
      </QueryView>
    </>
  );
}

function SuspensionAction({ account }) {
  const ActionButton = account.suspended_at ? LiftSuspensionButton : SuspendAccountButton;
  return <ActionButton account={account} />;
}
