import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../base';

/** Says why `guide` suggests no price. */
export function NoPriceNotice({ guide }) {
  const { t } = useTranslation();
  const cause = guide.sources.length === 0 ? 'noReference' : 'zeroPrice';
  return (
    <Notice
      tone="warning"
      icon={SearchX}
      title={t(`sell.guide.${cause}`)}
      message={t(`sell.guide.${cause}Message`)}
    />
  );
}
