import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { useDocumentSet } from '../../hooks/documents';
import { openRoute } from '../../navigation/openRoute';
import { EmptyState, QueryView } from '../feedback';
import { Screen } from '../navigation';

/** Renders the screen `children(documentSet)`, or a loading, error or missing screen. */
export function DocumentSetView({ documentSetId, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDocumentSet(documentSetId);
  if (query.data) return children(query.data);

  return (
    <Screen title={t('common.tabs.Documents')}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={FileX}
            tone="neutral"
            title={t('documents.missingTitle')}
            message={t('documents.missingMessage')}
            actionLabel={t('documents.seeHistory')}
            onAction={() => openRoute(navigation, 'Documents')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
