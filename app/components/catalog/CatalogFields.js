import Car from 'lucide-react-native/icons/car';
import Motorbike from 'lucide-react-native/icons/motorbike';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCities, useMakes, useModels } from '../../hooks/catalog';
import { useDebouncedValue } from '../../hooks/debouncedValue';
import { ChoiceField, PickerField } from '../forms';

export function VehicleTypeField(props) {
  const { t } = useTranslation();
  const options = [
    { value: 'car', label: t('common.vehicleTypes.car'), icon: Car },
    { value: 'motorcycle', label: t('common.vehicleTypes.motorcycle'), icon: Motorbike },
  ];
  return <ChoiceField options={options} {...props} />;
}

export function MakeField({ vehicleType, ...props }) {
  const { t } = useTranslation();
  return <PickerField label={t('common.make')} query={useMakes(vehicleType)} {...props} />;
}

export function ModelField({ makeId, vehicleType, ...props }) {
  const { t } = useTranslation();
  const models = useModels({ makeId, vehicleType });
  return <PickerField label={t('common.model')} query={models} isDisabled={!makeId} {...props} />;
}

export function CityField(props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <PickerField
      label={t('common.city')}
      query={useCities(useDebouncedValue(search))}
      getSubtitle={(city) => city.department}
      onSearch={setSearch}
      {...props}
    />
  );
}
