import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useRequireMember } from '../../context/SignInContext';
import { EmptyState } from '../feedback';

/** The state of a screen whose user is a guest or has no complete profile. */
export function SignInPrompt({ icon = LogIn, title, message }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const requireMember = useRequireMember();
  return (
    <EmptyState
      icon={icon}
      title={title ?? t(user ? 'account.completeProfile' : 'account.signInTitle')}
      message={message ?? t('account.signInPrompt')}
      actionLabel={t(user ? 'account.completeProfile' : 'account.signIn')}
      onAction={() => requireMember()}
    />
  );
}
