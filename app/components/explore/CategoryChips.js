import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../base';

const CATEGORIES = [
  { name: 'all', vehicleType: undefined },
  { name: 'car', vehicleType: 'car', icon: CarFront },
  { name: 'motorcycle', vehicleType: 'motorcycle', icon: Motorbike },
];

export function CategoryChips({ vehicleType, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ChipRow>
      {CATEGORIES.map((category) => (
        <Chip
          key={category.name}
          icon={category.icon}
          label={t(`explore.categories.${category.name}`)}
          isSelected={category.vehicleType === vehicleType}
          onPress={() => onChange(category.vehicleType)}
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
