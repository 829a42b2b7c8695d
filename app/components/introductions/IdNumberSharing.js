import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useSetIdNumberSharing } from '../../hooks/introductions';
import { ListGroup } from '../base';
import { SwitchRow } from '../forms';

export function IdNumberSharing({ introduction }) {
  const { t } = useTranslation();
  const toast = useToast();
  const sharing = useSetIdNumberSharing(introduction.id);
  const isShared = introduction[introduction.role].shares_id_number;
  return (
    <ListGroup>
      <SwitchRow
        title={t('deals.introduction.shareId')}
        subtitle={t('deals.introduction.shareIdHint')}
        value={sharing.isPending ? sharing.variables : isShared}
        isDisabled={sharing.isPending}
        onChange={(value) => sharing.mutate(value, { onError: toast.showError })}
      />
    </ListGroup>
  );
}
