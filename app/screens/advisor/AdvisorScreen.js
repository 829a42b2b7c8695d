import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NotificationBell } from '../../components/account/NotificationBell';
import { QueueRow } from '../../components/advisor/QueueRow';
import { Caption, Column, Heading } from '../../components/base';
import { EmptyState, PagedList } from '../../components/feedback';
import { SearchInput } from '../../components/forms';
import { Screen, TabHeader } from '../../components/navigation';
import { SectionChips } from '../../components/navigation/SectionChips';
import { useSession } from '../../context/SessionContext';
import { spacing } from '../../design-system/tokens';
import { QUEUE_FILTERS } from '../../domain/credit';
import { useAdvisorQueue, useAdvisorQueueCounts } from '../../hooks/credit';
import { useDebouncedValue } from '../../hooks/debouncedValue';

export function AdvisorScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const [status, setStatus] = useState('sent');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  // A caller's status is unknown, so a search covers all of them.
  const query = useAdvisorQueue(search ? { search } : { status });
  const countsQuery = useAdvisorQueueCounts();

  function selectStatus(nextStatus) {
    setStatus(nextStatus);
    setSearchText('');
  }

  function getFilterLabel(filter) {
    const label = t(`credit.queue.filters.${filter}`);
    return countsQuery.data ? `${label} · ${countsQuery.data[filter]}` : label;
  }

  const title = (
    <Column flex={1}>
      <Heading>{t('credit.queue.title')}</Heading>
      <Caption>{user.partner.name}</Caption>
    </Column>
  );

  return (
    <Screen
      header={<TabHeader leading={title} trailing={<NotificationBell />} />}
      isScrollable={false}
    >
      <Column gap="sm" style={styles.filters}>
        <SearchInput
          placeholder={t('credit.queue.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <SectionChips
          labels={Object.fromEntries(
            QUEUE_FILTERS.map((filter) => [filter, getFilterLabel(filter)]),
          )}
          section={search ? null : status}
          onSelect={selectStatus}
        />
      </Column>
      <PagedList
        key={status}
        query={{ ...query, refetch: () => Promise.all([query.refetch(), countsQuery.refetch()]) }}
        renderItem={({ item }) => (
          <QueueRow
            response={item}
            onPress={() => navigation.navigate('AdvisorApplication', { responseId: item.id })}
          />
        )}
        empty={
          search ? (
            <EmptyState
              icon={SearchX}
              title={t('credit.queue.noMatchesTitle')}
              message={t('credit.queue.noMatchesMessage')}
              actionLabel={t('credit.queue.clearSearch')}
              onAction={() => setSearchText('')}
            />
          ) : (
            <EmptyState
              icon={Inbox}
              title={t('credit.queue.emptyTitle')}
              message={t('credit.queue.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: spacing.gutter } });
