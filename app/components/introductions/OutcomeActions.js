import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import CircleOff from 'lucide-react-native/icons/circle-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { isStepCompleted } from '../../domain/introductions';
import { useChangeIntroductionStatus } from '../../hooks/introductions';
import { ListGroup, ListRow, Notice } from '../base';
import { ConfirmSheet } from '../feedback';

/** Closes or fails an open introduction, after a confirm step. */
export function OutcomeActions({ introduction }) {
  const { t } = useTranslation();
  const toast = useToast();
  const statusChange = useChangeIntroductionStatus(introduction.id);
  const [action, setAction] = useState(null);
  const isPaid = isStepCompleted(introduction, 'payment');
  // Closing before the payment and failing after it are the two costly mistakes.
  const hasPaymentWarning = action === 'close' ? !isPaid : isPaid;

  async function confirmAction() {
    await statusChange.mutateAsync(action);
    toast.showSuccess(t(`deals.introduction.${action}.done`));
  }

  return (
    <>
      <ListGroup>
        {introduction.role !== 'buyer' && (
          <ListRow
            icon={CircleCheckBig}
            tone="success"
            title={t('deals.introduction.close.label')}
            subtitle={t('deals.introduction.close.hint')}
            onPress={() => setAction('close')}
          />
        )}
        <ListRow
          icon={CircleOff}
          tone="error"
          title={t('deals.introduction.fail.label')}
          subtitle={t('deals.introduction.fail.hint')}
          onPress={() => setAction('fail')}
        />
      </ListGroup>
      {action && (
        <ConfirmSheet
          title={t(`deals.introduction.${action}.title`)}
          message={t(`deals.introduction.${action}.message`)}
          confirmLabel={t(`deals.introduction.${action}.confirm`)}
          isDestructive={action === 'fail'}
          onConfirm={confirmAction}
          onClose={() => setAction(null)}
        >
          {hasPaymentWarning && (
            <Notice
              tone="warning"
              icon={TriangleAlert}
              message={t(`deals.introduction.${action}.paymentWarning`)}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
