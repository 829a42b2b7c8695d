import { useTranslation } from 'react-i18next';

import { formatTimeAgo } from '../../i18n/dates';
import { Caption, Row, Tag } from '../base';
import { REPORT_CATEGORY_ICONS } from './categoryIcons';

const URGENT_CATEGORIES = ['fraud', 'plateClaim'];

export function ReportHeading({ report: { category, status, created_at: createdAt } }) {
  const { t } = useTranslation();
  const openTone = URGENT_CATEGORIES.includes(category) ? 'error' : 'warning';
  return (
    <Row justify="space-between" gap="xs" wrap>
      <Tag
        icon={REPORT_CATEGORY_ICONS[category]}
        tone={status === 'open' ? openTone : 'neutral'}
        label={t(`moderation.categories.${category}`)}
      />
      <Caption>{formatTimeAgo(createdAt)}</Caption>
    </Row>
  );
}
