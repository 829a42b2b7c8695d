import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { Screen } from '../navigation';
import { SignInPrompt } from './SignInPrompt';

/** Stands in for a private screen that a guest reached, by a link for example. */
export function MemberGate({ children }) {
  const { t } = useTranslation();
  const { user } = useSession();
  if (user?.is_profile_complete) return children;
  return (
    <Screen title={t('common.tabs.Account')}>
      <SignInPrompt />
    </Screen>
  );
}
