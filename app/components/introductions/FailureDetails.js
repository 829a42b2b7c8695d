import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { canReopenListing } from '../../domain/introductions';
import { Caption, Card, Notice } from '../base';
import { VehicleRow } from '../listings/VehicleRow';

export function FailureDetails({ introduction }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice icon={EyeOff} message={t('deals.introduction.hiddenNote')} />
      {canReopenListing(introduction) && (
        <Card>
          <VehicleRow vehicle={introduction.listing} subtitle={t('deals.introduction.offSale')} />
          <Caption>{t('deals.introduction.reopenHint')}</Caption>
        </Card>
      )}
    </>
  );
}
