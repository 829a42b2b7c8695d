import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { RUNT_URL, SIMIT_URL } from '../../config/links';
import { useOpenLink } from '../../hooks/links';
import { Button, Caption, Column, Notice, Row } from '../base';

const REGISTRY_URLS = { runt: RUNT_URL, simit: SIMIT_URL };
const STEP_REGISTRIES = { registryCheck: ['runt', 'simit'], transferRegistration: ['runt'] };

export function StepAdvice({ introduction, step }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();

  function openTransferCost() {
    navigation.navigate('TransferCost', {
      price: introduction.amount,
      vehicleType: introduction.vehicle.vehicle_type,
    });
  }

  return (
    <Column gap="xs">
      <Notice
        tone="warning"
        icon={ShieldAlert}
        message={t(`deals.checklist.steps.${step}.advice`)}
      />
      {step === 'payment' && introduction.role !== 'seller' && (
        <Caption>{t('deals.checklist.sellerOnly')}</Caption>
      )}
      <Row gap="lg" wrap>
        {STEP_REGISTRIES[step]?.map((registry) => (
          <Button
            key={registry}
            variant="link"
            isCompact
            icon={ExternalLink}
            label={t(`deals.checklist.links.${registry}`)}
            onPress={() => openLink(REGISTRY_URLS[registry])}
          />
        ))}
        {step === 'transferFiling' && (
          <Button
            variant="link"
            isCompact
            icon={Calculator}
            label={t('deals.checklist.links.cost')}
            onPress={openTransferCost}
          />
        )}
      </Row>
    </Column>
  );
}
