import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { ORDERINGS } from '../../domain/exploreFilters';
import { Icon, ListGroup, ListRow } from '../base';
import { Sheet } from '../feedback';

export function SortSheet({ ordering, onChange, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('explore.sortBy')} onClose={onClose}>
      <ListGroup>
        {ORDERINGS.map((option) => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === ordering}
            title={t(`explore.orderings.${option}`)}
            hasChevron={false}
            trailing={option === ordering && <Icon icon={Check} color="brand" />}
            onPress={() => {
              onChange(option);
              onClose();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
