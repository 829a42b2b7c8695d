import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../base';

export function IntroductionButton({ introductionId, variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      variant={variant}
      label={t('deals.introduction.open')}
      onPress={() => navigation.navigate('Introduction', { introductionId })}
    />
  );
}
