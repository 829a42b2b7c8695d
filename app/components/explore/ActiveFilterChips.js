import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { clearFilterGroup, listActiveFilterGroups } from '../../domain/exploreFilters';
import { formatPesos } from '../../domain/money';
import { Chip, ChipRow } from '../base';

export function ActiveFilterChips({ filters, onChange }) {
  const { t } = useTranslation();
  const groups = listActiveFilterGroups(filters);
  if (groups.length === 0) return null;

  function formatRange(min, max, format) {
    if (max === null) return t('explore.filters.from', { min: format(min) });
    if (min === null) return t('explore.filters.upTo', { max: format(max) });
    return t('explore.filters.between', { min: format(min), max: format(max) });
  }

  function getLabel(group) {
    if (group === 'year') return formatRange(filters.year_min, filters.year_max, String);
    if (group === 'price') return formatRange(filters.price_min, filters.price_max, formatPesos);
    return filters[group].name;
  }

  return (
    <ChipRow>
      {groups.map((group) => (
        <Chip
          key={group}
          icon={X}
          label={getLabel(group)}
          aria-label={t('explore.filters.remove', { filter: getLabel(group) })}
          onPress={() => onChange(clearFilterGroup(filters, group))}
        />
      ))}
    </ChipRow>
  );
}
