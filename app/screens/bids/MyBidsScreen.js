import Gavel from 'lucide-react-native/icons/gavel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BidSheet } from '../../components/bids/BidSheet';
import { OwnBidCard } from '../../components/bids/OwnBidCard';
import { ConfirmSheet, EmptyState, PagedList } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { useToast } from '../../context/ToastContext';
import { useOwnBids, useWithdrawBid } from '../../hooks/ownBids';
import { openRoute } from '../../navigation/openRoute';

export function MyBidsScreen({ navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const bids = useOwnBids();
  const withdrawBid = useWithdrawBid();
  const [bidToWithdraw, setBidToWithdraw] = useState(null);
  const [biddingListingId, setBiddingListingId] = useState(null);
  // Read from the list at each render, so that the sheet follows the listing's limits.
  const biddingListing = bids.data?.find((bid) => bid.listing.id === biddingListingId)?.listing;

  async function confirmWithdrawal() {
    await withdrawBid.mutateAsync(bidToWithdraw.id);
    toast.showSuccess(t('explore.myBids.withdrawn'));
  }

  return (
    <Screen title={t('explore.myBids.title')} isScrollable={false}>
      <PagedList
        query={bids}
        empty={
          <EmptyState
            icon={Gavel}
            title={t('explore.myBids.emptyTitle')}
            message={t('explore.myBids.emptyMessage')}
            actionLabel={t('explore.browse')}
            onAction={() => openRoute(navigation, 'Explore')}
          />
        }
        renderItem={({ item: bid }) => (
          <OwnBidCard
            bid={bid}
            onBidAgain={() => setBiddingListingId(bid.listing.id)}
            onWithdraw={() => setBidToWithdraw(bid)}
          />
        )}
      />
      {biddingListing && (
        <BidSheet listing={biddingListing} onClose={() => setBiddingListingId(null)} />
      )}
      {bidToWithdraw && (
        <ConfirmSheet
          isDestructive
          title={t('explore.myBids.withdrawTitle')}
          message={t('explore.myBids.withdrawMessage', { title: bidToWithdraw.listing.title })}
          confirmLabel={t('explore.myBids.withdrawConfirm')}
          onConfirm={confirmWithdrawal}
          onClose={() => setBidToWithdraw(null)}
        />
      )}
    </Screen>
  );
}
