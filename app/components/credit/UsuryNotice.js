import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { calculateEffectiveAnnualRate } from '../../domain/loan';
import { formatPercent } from '../../domain/numbers';
import { useRegulatoryRates } from '../../hooks/regulatoryRates';
import { Notice } from '../base';

/** Warns when `monthlyRate` is above this month's usury cap. Without a cap it shows nothing. */
export function UsuryNotice({ monthlyRate }) {
  const { t } = useTranslation();
  const usuryCap = useRegulatoryRates().data?.usuryCap;
  const isAboveCap = usuryCap && calculateEffectiveAnnualRate(monthlyRate) > usuryCap.value;
  if (!isAboveCap) return null;
  return (
    <Notice
      role="alert"
      tone="warning"
      icon={TriangleAlert}
      message={t('credit.aboveUsuryCap', { cap: formatPercent(usuryCap.value, 2) })}
    />
  );
}
