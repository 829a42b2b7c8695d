import { useTranslation } from 'react-i18next';

import { formatAliases } from '../../domain/catalogEditing';
import { ListRow, Tag } from '../base';
import { VEHICLE_TYPE_ICONS } from '../listings/vehicleTypeIcons';

export function ModelRow({ model, onPress }) {
  const { t } = useTranslation();
  const { first_year: firstYear, last_year: lastYear } = model;
  const years = lastYear ? `${firstYear}–${lastYear}` : t('catalog.sinceYear', { firstYear });
  return (
    <ListRow
      icon={VEHICLE_TYPE_ICONS[model.vehicle_type]}
      tone={lastYear ? 'neutral' : 'brand'}
      title={model.name}
      subtitle={[years, formatAliases(model.aliases)].filter(Boolean).join(' · ')}
      trailing={!lastYear && <Tag tone="success" label={t('catalog.onSale')} />}
      onPress={onPress}
    />
  );
}
