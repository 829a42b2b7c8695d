import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useDecideReport } from '../../hooks/reports';
import { Notice, Text } from '../base';
import { MessageSheet } from '../forms/MessageSheet';

/** Asks for the reason of a `decision`: "dismiss", "takeDown" or "suspend". */
export function ReportDecisionSheet({ report, decision, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const submission = useDecideReport();
  const textKey = `moderation.decisions.${decision}`;
  const isDestructive = decision !== 'dismiss';

  async function submitDecision(reason) {
    await submission.mutateAsync({ reportId: report.id, decision, reason });
    toast.showSuccess(t(`${textKey}.done`));
  }

  return (
    <MessageSheet
      title={t(`${textKey}.title`)}
      name="reason"
      draftKey={`report-${decision}:${report.id}`}
      label={t('moderation.reason')}
      hint={t(`${textKey}.hint`)}
      suggestions={t(`${textKey}.suggestions`, { returnObjects: true })}
      submitLabel={t(`${textKey}.confirm`)}
      isDestructive={isDestructive}
      onSubmit={submitDecision}
      onClose={onClose}
    >
      <Text color="secondaryText">{t(`${textKey}.message`)}</Text>
      {isDestructive && report.listing.has_open_introduction && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message={t('moderation.review.introductionWarning')}
        />
      )}
    </MessageSheet>
  );
}
