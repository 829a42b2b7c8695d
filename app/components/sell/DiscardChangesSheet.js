import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../feedback';

export function DiscardChangesSheet(props) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('sell.form.discardTitle')}
      message={t('sell.form.discardMessage')}
      confirmLabel={t('sell.form.discard')}
      cancelLabel={t('sell.form.keepEditing')}
      isDestructive
      {...props}
    />
  );
}
