import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { getBidBlocker } from '../../domain/bidding';
import { formatPesos } from '../../domain/money';
import { Button, Caption, Card, Column, DetailRow, Divider, IconWell, Row, Text } from '../base';
import { OfferStatus } from '../dealer/OfferStatus';

/** Tells a dealer where the firm stands, and keeps the ordinary bid as a second way to buy. */
export function DealerOfferCard({ listing, firmOffer, onBid }) {
  const { t } = useTranslation();
  const blocker = getBidBlocker(listing);
  return (
    <Card>
      <Row>
        <IconWell icon={Store} tone={firmOffer ? 'success' : 'brand'} />
        <Column flex={1} align="flex-start">
          <Text variant="bodyStrong">
            {t(firmOffer ? 'dealer.detail.offeredTitle' : 'dealer.detail.openTitle')}
          </Text>
          {firmOffer ? (
            <OfferStatus offer={{ ...firmOffer, status: 'open' }} />
          ) : (
            <Caption>{t('dealer.detail.openMessage')}</Caption>
          )}
        </Column>
      </Row>
      {listing.bid_count > 0 && (
        <>
          <Divider />
          <DetailRow label={t('dealer.tab.topBid')} value={formatPesos(listing.top_bid_amount)} />
        </>
      )}
      {blocker === null && (
        <Button isCompact variant="secondary" label={t('dealer.detail.bid')} onPress={onBid} />
      )}
    </Card>
  );
}
