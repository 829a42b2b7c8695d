import CarFront from 'lucide-react-native/icons/car-front';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BidSheet } from '../../components/bids/BidSheet';
import { EmptyState, ErrorState } from '../../components/feedback';
import { ListingContent } from '../../components/listingDetail/ListingContent';
import { ListingFooter } from '../../components/listingDetail/ListingFooter';
import { ListingSkeleton } from '../../components/listingDetail/ListingSkeleton';
import { Screen } from '../../components/navigation';
import { useRequireMember } from '../../context/SignInContext';
import { useOpenListings } from '../../hooks/dealerOffers';
import { useListingDetail } from '../../hooks/explore';
import { openRoute } from '../../navigation/openRoute';

export function ListingDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const requireMember = useRequireMember();
  const { listingId } = route.params;
  const query = useListingDetail(listingId);
  const dealerQuery = useOpenListings([listingId]);
  const openListing = dealerQuery.openListings[listingId];
  const [isBidSheetOpen, setIsBidSheetOpen] = useState(false);
  const listing = query.data;

  // A 404 overrides a cached copy: the listing was paused or withdrawn since.
  if (query.error?.status === 404) {
    return (
      <Screen title={t('explore.detail.title')}>
        <EmptyState
          icon={CarFront}
          tone="neutral"
          title={t('explore.detail.unavailableTitle')}
          message={t('explore.detail.unavailableMessage')}
          actionLabel={t('explore.browse')}
          onAction={() => openRoute(navigation, 'Explore')}
        />
      </Screen>
    );
  }

  if (!listing && query.error && !query.isFetching) {
    return (
      <Screen title={t('explore.detail.title')}>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </Screen>
    );
  }

  function openBidSheet() {
    requireMember(() => setIsBidSheetOpen(true));
  }

  return (
    <Screen
      header={null}
      isScrollable={false}
      footer={
        listing && (
          <ListingFooter
            listing={listing}
            openListing={openListing}
            isLoading={dealerQuery.isLoading}
            onBid={openBidSheet}
          />
        )
      }
    >
      {listing ? (
        <ListingContent
          key={listingId}
          query={query}
          openListing={openListing}
          onRefresh={() => Promise.all([query.refetch(), dealerQuery.refetch()])}
          onBid={openBidSheet}
        />
      ) : (
        <ListingSkeleton listingId={listingId} />
      )}
      {/* A guest who pressed Bid may turn out, after sign-in, to be the seller. */}
      {isBidSheetOpen && !listing.is_owner && (
        <BidSheet
          listing={listing}
          onPlaced={() => navigation.navigate('MyBids', undefined, { pop: true })}
          onClose={() => setIsBidSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
