import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';

import { formatPesos } from '../../domain/money';
import { usePriceReferences } from '../../hooks/catalogEditing';
import { formatDate } from '../../i18n/dates';
import { ListRow, Text } from '../base';
import { EmptyState } from '../feedback';
import { GroupedList } from './GroupedList';

export function PriceReferenceList({ modelId, onEdit }) {
  const { t } = useTranslation();
  return (
    <GroupedList
      query={usePriceReferences(modelId)}
      getGroupTitle={({ year }) => t('catalog.modelYear', { year })}
      renderRow={(reference) => (
        <ListRow
          title={reference.source}
          subtitle={formatDate(reference.updated_at)}
          trailing={<Text variant="bodyStrong">{formatPesos(reference.median_price)}</Text>}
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
