import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useToast } from '../../context/ToastContext';
import { colors } from '../../design-system/tokens';
import { useBackUpDocumentSet, useIsBackingUp } from '../../hooks/documents';
import { ListRow } from '../base';

/** Says whether the account holds a copy, and offers to store one. */
export function BackupRow({ documentSet }) {
  const { t } = useTranslation();
  const toast = useToast();
  const backup = useBackUpDocumentSet();
  const isBackingUp = useIsBackingUp(documentSet.id);

  if (documentSet.isBackedUp) {
    return (
      <ListRow
        icon={CloudCheck}
        tone="success"
        title={t('documents.backedUp')}
        subtitle={t('documents.backedUpHint')}
      />
    );
  }
  if (isBackingUp) {
    return (
      <ListRow
        icon={CloudUpload}
        title={t('documents.backingUp')}
        trailing={<ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />}
      />
    );
  }
  return (
    <ListRow
      icon={CloudUpload}
      title={t('documents.backUp')}
      subtitle={t('documents.backUpHint')}
      onPress={() => backup.mutate(documentSet, { onError: (error) => toast.showError(error) })}
    />
  );
}
