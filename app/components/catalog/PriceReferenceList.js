import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';

import { formatPesos } from '../../domain/money';
import { usePriceReferences } from '../../hooks/catalogEditing';
import { formatDate } from '../../i18n/dates';
import { Tag } from '../base';
import { EmptyState, PagedList } from '../feedback';
import { CatalogRow } from './CatalogRow';

export function PriceReferenceList({ modelId, onEdit }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePriceReferences(modelId)}
      gap="sm"
      renderItem={({ item: reference }) => (
        <CatalogRow
          title={formatPesos(reference.median_price)}
          subtitle={`${reference.source} · ${formatDate(reference.updated_at)}`}
          trailing={<Tag tone="brand" label={String(reference.year)} />}
          onPress={() => onEdit(reference)}
        />
      )}
      empty={
        <EmptyState
          icon={Tags}
          title={t('catalog.noPricesTitle')}
          message={t('catalog.noPricesMessage')}
        />
      }
    />
  );
}
