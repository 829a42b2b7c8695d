import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Button, IconWell } from '../../components/base';
import { Screen } from '../../components/navigation';
import { ConsignmentIntro } from '../../components/showroom/ConsignmentIntro';
import { useRequireMember } from '../../context/SignInContext';
import { openRoute } from '../../navigation/openRoute';

export function ConsignmentInfoScreen({ navigation }) {
  const { t } = useTranslation();
  const requireMember = useRequireMember();
  return (
    <Screen
      title={t('dealer.consignment.title')}
      footer={
        <Button
          label={t('dealer.consignment.chooseVehicle')}
          onPress={() => requireMember(() => openRoute(navigation, 'Sell'))}
        />
      }
    >
      <IconWell icon={Sparkles} tone="gradient" size={64} />
      <ConsignmentIntro />
      <Button
        variant="link"
        label={t('dealer.consignment.viewShowroom')}
        onPress={() => navigation.navigate('Showroom', undefined, { pop: true })}
      />
    </Screen>
  );
}
