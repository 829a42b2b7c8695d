import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../base';
import { VEHICLE_TYPE_ICONS } from '../listings/vehicleTypeIcons';

export function CategoryChips({ vehicleType, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ChipRow>
      <Chip
        label={t('explore.categories.all')}
        isSelected={vehicleType === undefined}
        onPress={() => onChange(undefined)}
      />
      {Object.entries(VEHICLE_TYPE_ICONS).map(([type, icon]) => (
        <Chip
          key={type}
          icon={icon}
          label={t(`explore.categories.${type}`)}
          isSelected={type === vehicleType}
          onPress={() => onChange(type)}
        />
      ))}
      <Chip
        icon={Sparkles}
        label={t('explore.showroom')}
        onPress={() => navigation.navigate('Showroom')}
      />
      <Chip
        icon={Wrench}
        label={t('explore.services')}
        onPress={() => navigation.navigate('Services')}
      />
    </ChipRow>
  );
}
