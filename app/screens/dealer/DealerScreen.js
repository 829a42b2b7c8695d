import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '../../components/navigation';

export function DealerScreen() {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.Dealer')} />} />;
}
