import Gavel from 'lucide-react-native/icons/gavel';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { formatPesos } from '../../domain/money';
import { Button, Caption, Card, Column, DetailRow, Divider } from '../base';
import { VehicleLink } from '../listings/VehicleLink';

export function DealerVehicleCard({ listing, onOffer }) {
  const { t } = useTranslation();
  const { guide_price: guidePrice, firm_offer: firmOffer } = listing;
  const ownerText = t('dealer.tab.ownerCount', { count: listing.owner_count });
  return (
    <Card testID="card">
      <VehicleLink listing={listing} isLarge>
        <Caption>{`${t(`common.transmissions.${listing.transmission}`)} · ${ownerText}`}</Caption>
      </VehicleLink>
      <Divider />
      <Column gap="xs">
        <DetailRow label={t('dealer.tab.askingPrice')} value={formatPesos(listing.asking_price)} />
        <DetailRow
          label={t('dealer.tab.guidePrice')}
          value={guidePrice ? formatPesos(guidePrice) : t('dealer.tab.noGuidePrice')}
        />
        {listing.top_bid_amount > 0 && (
          <DetailRow label={t('dealer.tab.topBid')} value={formatPesos(listing.top_bid_amount)} />
        )}
        {firmOffer && (
          <DetailRow
            label={t('dealer.tab.firmOffer')}
            value={formatPesos(firmOffer.amount)}
            color="success"
          />
        )}
      </Column>
      <Button
        isCompact
        variant={firmOffer ? 'secondary' : 'outlined'}
        icon={firmOffer ? Pencil : Gavel}
        label={t(firmOffer ? 'dealer.tab.revise' : 'dealer.tab.submit')}
        onPress={onOffer}
      />
    </Card>
  );
}
