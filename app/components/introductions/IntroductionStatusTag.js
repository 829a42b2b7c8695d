import { useTranslation } from 'react-i18next';

import { Tag } from '../base';

const STATUS_TONES = {
  pending: 'warning',
  contacted: 'brand',
  closed: 'success',
  failed: 'neutral',
};

export function IntroductionStatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag tone={STATUS_TONES[status]} label={t(`deals.introduction.statuses.${status}`)} />;
}
