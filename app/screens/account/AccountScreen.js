import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '../../components/account/SignInPrompt';
import { Screen, TabHeader } from '../../components/navigation';

export function AccountScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('common.tabs.Account')} />}>
      <SignInPrompt />
    </Screen>
  );
}
