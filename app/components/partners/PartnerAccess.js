import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useChangePartnerAccess } from '../../hooks/partners';
import { ListGroup, ListRow } from '../base';
import { ConfirmSheet } from '../feedback';

export function PartnerAccess({ partner }) {
  const { t } = useTranslation();
  const toast = useToast();
  const accessChange = useChangePartnerAccess();
  // Held in state, so that a live change cannot reverse the action of an open sheet.
  const [confirmedAction, setConfirmedAction] = useState(null);
  const availableAction = partner.is_active ? 'deactivate' : 'reactivate';
  const textKey = `moderation.partner.${confirmedAction}`;

  async function changeAccess() {
    await accessChange.mutateAsync({ partnerId: partner.id, action: confirmedAction });
    toast.showSuccess(t(`${textKey}.done`));
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={partner.is_active ? CirclePause : CirclePlay}
          tone={partner.is_active ? 'error' : 'success'}
          title={t(`moderation.partner.${availableAction}.action`)}
          onPress={() => setConfirmedAction(availableAction)}
        />
      </ListGroup>
      {confirmedAction && (
        <ConfirmSheet
          title={t(`${textKey}.title`, { name: partner.name })}
          message={t(`${textKey}.${partner.kind}`)}
          confirmLabel={t(`${textKey}.confirm`)}
          isDestructive={confirmedAction === 'deactivate'}
          onConfirm={changeAccess}
          onClose={() => setConfirmedAction(null)}
        />
      )}
    </>
  );
}
