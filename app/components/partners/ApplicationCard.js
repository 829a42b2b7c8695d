import { useTranslation } from 'react-i18next';

import { formatTaxId } from '../../domain/partners';
import { formatDate } from '../../i18n/dates';
import { Card, DetailRow, Divider, Tag, Text } from '../base';
import { FirmRow } from './FirmRow';

const STATUS_TONES = { pending: 'warning', approved: 'success', rejected: 'error' };

export function ApplicationCard({ application }) {
  const { t } = useTranslation();
  const { status } = application;
  return (
    <Card>
      <FirmRow
        name={application.company_name}
        subtitle={t(`moderation.kinds.${application.kind}`)}
        isLarge
      >
        <Tag tone={STATUS_TONES[status]} label={t(`moderation.application.statuses.${status}`)} />
      </FirmRow>
      <Divider />
      <DetailRow label={t('common.idTypes.NIT')} value={formatTaxId(application.tax_id)} />
      <DetailRow label={t('common.city')} value={application.city.name} />
      <DetailRow
        label={t('moderation.application.sentOn')}
        value={formatDate(application.created_at)}
      />
      {Boolean(application.message) && (
        <>
          <Divider />
          <Text>{application.message}</Text>
        </>
      )}
    </Card>
  );
}
