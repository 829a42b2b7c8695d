import Calculator from 'lucide-react-native/icons/calculator';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Caption,
  Column,
  ListGroup,
  ListRow,
  Notice,
  SectionHeader,
} from '../../components/base';
import { DocumentSetCard } from '../../components/documents/DocumentSetCard';
import { NewSetCard } from '../../components/documents/NewSetCard';
import { CardListSkeleton, PagedList } from '../../components/feedback';
import { Screen, TabHeader } from '../../components/navigation';
import { useSession } from '../../context/SessionContext';
import { useDocumentSets } from '../../hooks/documents';
import { useIsOffline } from '../../hooks/network';

export function DocumentsScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { documentSets, isLoading, serverQuery } = useDocumentSets();
  const hasSets = documentSets.length > 0;

  return (
    <Screen
      header={<TabHeader title={t('common.tabs.Documents')} />}
      offlineMessage={t(hasSets ? 'documents.offlineSets' : 'documents.offlineForm')}
      isScrollable={false}
    >
      <PagedList
        query={{ data: documentSets, refetch: user ? serverQuery.refetch : undefined }}
        header={
          <Column gap="xl">
            <NewSetCard isCompact={hasSets} />
            {user && <SectionHeader title={t('documents.history')} />}
          </Column>
        }
        renderItem={({ item: documentSet }) => (
          <DocumentSetCard
            documentSet={documentSet}
            onPress={() => navigation.navigate('DocumentSet', { documentSetId: documentSet.id })}
          />
        )}
        empty={user && <EmptyHistory isLoading={isLoading} serverQuery={serverQuery} />}
        footer={
          <Column gap="xl">
            <HistoryError serverQuery={serverQuery} />
            <ListGroup title={t('documents.beforeFiling')}>
              <ListRow
                icon={Calculator}
                title={t('documents.transferCost')}
                subtitle={t('documents.transferCostHint')}
                onPress={() => navigation.navigate('TransferCost')}
              />
              <ListRow
                icon={Wrench}
                title={t('documents.services')}
                subtitle={t('documents.servicesHint')}
                onPress={() => navigation.navigate('Services')}
              />
            </ListGroup>
          </Column>
        }
      />
    </Screen>
  );
}

function EmptyHistory({ isLoading, serverQuery }) {
  const { t } = useTranslation();
  if (isLoading || serverQuery.isLoading) return <CardListSkeleton cardCount={1} />;
  return <Caption>{t('documents.emptyHistory')}</Caption>;
}

/** The offline banner already explains a missing connection. */
function HistoryError({ serverQuery }) {
  const { t } = useTranslation();
  if (useIsOffline() || !serverQuery.error) return <Column />;
  return (
    <Notice role="alert" tone="warning" message={t('documents.historyFailed')}>
      <Button
        variant="link"
        isCompact
        label={t('common.retry')}
        isLoading={serverQuery.isFetching}
        onPress={() => serverQuery.refetch()}
      />
    </Notice>
  );
}
