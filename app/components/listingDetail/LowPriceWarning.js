import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { formatPesos } from '../../domain/money';
import { Notice } from '../base';

export function LowPriceWarning({ listing }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      icon={TriangleAlert}
      title={t('explore.guide.warningTitle')}
      message={t('explore.guide.warningMessage', {
        price: formatPesos(listing.guide_prices.balanced),
      })}
    />
  );
}
