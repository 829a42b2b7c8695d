import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { formatPercent } from '../../domain/numbers';
import { useExceededUsuryCap } from '../../hooks/credit';
import { Notice } from '../base';

/** Warns when `monthlyRate` is above this month's usury cap. Without a cap it shows nothing. */
export function UsuryNotice({ monthlyRate }) {
  const { t } = useTranslation();
  const exceededCap = useExceededUsuryCap(monthlyRate);
  if (exceededCap === null) return null;
  return (
    <Notice
      role="alert"
      tone="warning"
      icon={TriangleAlert}
      message={t('credit.aboveUsuryCap', { cap: formatPercent(exceededCap, 2) })}
    />
  );
}
