import { useTranslation } from 'react-i18next';

import { formatPesos } from '../../domain/money';
import { Button, Caption, Card, Column, DetailRow, Divider } from '../base';
import { VehicleLink } from './VehicleLink';

export function DealerVehicleCard({ listing, onOffer }) {
  const { t } = useTranslation();
  const { guide_price: guidePrice, firm_offer: firmOffer } = listing;
  const ownerText = t('dealer.desk.ownerCount', { count: listing.owner_count });
  return (
    <Card testID="card">
      <VehicleLink listing={listing} isLarge>
        <Caption>{`${t(`common.transmissions.${listing.transmission}`)} · ${ownerText}`}</Caption>
      </VehicleLink>
      <Divider />
      <Column gap="xs">
        <DetailRow label={t('dealer.desk.askingPrice')} value={formatPesos(listing.asking_price)} />
        <DetailRow
          label={t('dealer.desk.guidePrice')}
          value={guidePrice ? formatPesos(guidePrice) : t('dealer.desk.noGuidePrice')}
        />
        {listing.top_bid_amount > 0 && (
          <DetailRow label={t('dealer.desk.topBid')} value={formatPesos(listing.top_bid_amount)} />
        )}
        {firmOffer && (
          <DetailRow
            label={t('dealer.desk.firmOffer')}
            value={formatPesos(firmOffer.amount)}
            color="success"
          />
        )}
      </Column>
      <Button
        isCompact
        variant={firmOffer ? 'secondary' : 'primary'}
        label={t(firmOffer ? 'dealer.desk.revise' : 'dealer.desk.submit')}
        onPress={onOffer}
      />
    </Card>
  );
}
