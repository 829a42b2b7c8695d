import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../base';
import { OfferSheet } from '../dealer/OfferSheet';
import { FooterAmount } from './FooterAmount';

/** The footer of a listing on which the viewer's firm can offer, with its open `firmOffer`. */
export function DealerFooter({ listing, firmOffer }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row>
      <FooterAmount
        label={t(firmOffer ? 'dealer.tab.firmOffer' : 'dealer.tab.askingPrice')}
        amount={firmOffer?.amount ?? listing.asking_price}
      />
      <Button
        label={t(firmOffer ? 'dealer.tab.revise' : 'dealer.detail.makeOffer')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OfferSheet
          listing={{ ...listing, guide_price: listing.guide_prices?.balanced }}
          openOffer={firmOffer}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}
