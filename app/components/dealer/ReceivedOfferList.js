import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sortOffersByStatus } from '../../domain/dealerOffers';
import { useDisableDealerOffers, useReceivedDealerOffers } from '../../hooks/dealerOffers';
import { Button, Notice, SectionHeader } from '../base';
import { ConfirmSheet, EmptyState, PagedList } from '../feedback';
import { OwnVehicleRow } from '../listings/OwnVehicleRow';
import { ChooseOfferSheet } from './ChooseOfferSheet';
import { ReceivedOfferCard } from './ReceivedOfferCard';

/** The offers on an opted-in listing. `unavailableReason` says why no more can arrive. */
export function ReceivedOfferList({ listing, unavailableReason }) {
  const { t } = useTranslation();
  const query = useReceivedDealerOffers(listing.id);
  const disableOffers = useDisableDealerOffers();
  const [selectedOffer, setSelectedOffer] = useState(null);
  const [isOptingOut, setIsOptingOut] = useState(false);
  const offers = sortOffersByStatus(query.data ?? []);
  const openOffers = offers.filter(({ status }) => status === 'open');

  return (
    <>
      <PagedList
        query={query}
        data={offers}
        header={
          <>
            <OwnVehicleRow listing={listing} />
            {unavailableReason && <Notice message={unavailableReason} />}
            {!unavailableReason && offers.length > 0 && (
              <SectionHeader title={t('dealer.offers.openCount', { count: openOffers.length })} />
            )}
          </>
        }
        renderItem={({ item: offer }) => (
          <ReceivedOfferCard
            offer={offer}
            askingPrice={listing.asking_price}
            isBest={offer === openOffers[0]}
            onChoose={() => setSelectedOffer(offer)}
          />
        )}
        empty={
          !unavailableReason && (
            <EmptyState
              icon={Store}
              title={t('dealer.offers.emptyTitle')}
              message={t('dealer.offers.emptyMessage')}
            />
          )
        }
        footer={
          !unavailableReason && (
            <Button
              variant="link"
              isCompact
              label={t('dealer.offers.disable')}
              onPress={() => setIsOptingOut(true)}
            />
          )
        }
      />
      {selectedOffer && (
        <ChooseOfferSheet
          offer={selectedOffer}
          listing={listing}
          onClose={() => setSelectedOffer(null)}
        />
      )}
      {isOptingOut && (
        <ConfirmSheet
          isDestructive
          title={t('dealer.offers.disableTitle')}
          message={t('dealer.offers.disableMessage')}
          confirmLabel={t('dealer.offers.disableConfirm')}
          onConfirm={() => disableOffers.mutateAsync(listing.id)}
          onClose={() => setIsOptingOut(false)}
        />
      )}
    </>
  );
}
