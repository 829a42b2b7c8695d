import { useTranslation } from 'react-i18next';

import { Tag } from '../base';

const STATUS_TONES = {
  sent: 'neutral',
  reviewing: 'brand',
  needsInfo: 'warning',
  approved: 'success',
  chosen: 'success',
  rejected: 'error',
  unanswered: 'neutral',
};

/** `status` comes from `getDisplayStatus`. What the applicant has sent is new to the advisor. */
export function ResponseStatusTag({ status, isForAdvisor = false }) {
  const { t } = useTranslation();
  const key = isForAdvisor && status === 'sent' ? 'new' : status;
  return <Tag tone={STATUS_TONES[status]} label={t(`credit.responseStatuses.${key}`)} />;
}
