import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../hooks/account';
import { useDocumentSets } from '../../hooks/documents';
import { Notice } from '../base';
import { ConfirmSheet } from '../feedback';

/** Signing out erases the phone, so it warns about document sets that have no backup. */
export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const { documentSets } = useDocumentSets();
  const count = documentSets.filter((documentSet) => !documentSet.isBackedUp).length;
  return (
    <ConfirmSheet
      title={t('account.signOutTitle')}
      message={t('account.signOutMessage')}
      confirmLabel={t('account.confirmSignOut')}
      isDestructive={count > 0}
      onConfirm={signOut}
      onClose={onClose}
    >
      {count > 0 && (
        <Notice tone="warning" message={t('account.signOutLosesDocuments', { count })} />
      )}
    </ConfirmSheet>
  );
}
