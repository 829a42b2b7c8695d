import { useTranslation } from 'react-i18next';

import { formatPesos } from '../../domain/money';
import { ContactRow } from '../account/ContactRow';
import { Card, DetailRow, Divider, Notice, PlateBadge, Row, Tag, Text } from '../base';
import { VehicleLink } from '../listings/VehicleLink';

/** A consignment as the operator sees it, between its `header` and its actions. */
export function ConsignmentCard({ consignment, header, children }) {
  const { t } = useTranslation();
  const { listing, sale_price: salePrice, operator_note: note } = consignment;
  return (
    <Card testID="card">
      {header}
      <VehicleLink listing={listing} />
      <Row gap="sm" justify="space-between" wrap>
        <PlateBadge plate={consignment.plate} />
        {listing.status === 'paused' && <Tag label={t('dealer.operator.paused')} tone="warning" />}
        <Text variant="subheading">{formatPesos(listing.asking_price)}</Text>
      </Row>
      {salePrice !== null && (
        <DetailRow
          isTotal
          color="success"
          label={t('dealer.operator.salePrice')}
          value={formatPesos(salePrice)}
        />
      )}
      <Divider />
      <ContactRow contact={consignment.seller} subject={listing.title} />
      {Boolean(note) && <Notice title={t('dealer.operator.reason')} message={note} />}
      {children}
    </Card>
  );
}
