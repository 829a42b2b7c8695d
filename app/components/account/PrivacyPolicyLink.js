import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../base';

export function PrivacyPolicyLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="link"
      isCompact
      label={t('account.readPrivacyPolicy')}
      onPress={() => navigation.navigate('PrivacyPolicy')}
    />
  );
}
