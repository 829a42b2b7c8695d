import { useTranslation } from 'react-i18next';

import { formatAliases } from '../../domain/catalogEditing';
import { ListRow, Tag } from '../base';
import { VEHICLE_TYPE_ICONS } from '../listings/vehicleTypeIcons';

/** `vehicleTypes` are those of the make's models, or undefined while they are unknown. */
export function MakeRow({ make, vehicleTypes, onPress }) {
  const { t } = useTranslation();
  const typeNames = vehicleTypes?.map((type) => t(`catalog.typeFilters.${type}`)) ?? [];
  return (
    <ListRow
      icon={VEHICLE_TYPE_ICONS[vehicleTypes?.[0] ?? 'car']}
      tone={typeNames.length > 0 ? 'brand' : 'neutral'}
      title={make.name}
      subtitle={[...typeNames, formatAliases(make.aliases)].filter(Boolean).join(' · ')}
      trailing={vehicleTypes?.length === 0 && <Tag tone="warning" label={t('catalog.noModels')} />}
      onPress={onPress}
    />
  );
}
