import { useScrollToTop } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '../../components/base';
import { ActiveFilterChips } from '../../components/explore/ActiveFilterChips';
import { CategoryChips } from '../../components/explore/CategoryChips';
import { ExploreHeader } from '../../components/explore/ExploreHeader';
import { ListingCard, ListingCardsSkeleton } from '../../components/explore/ListingCard';
import { ListingSearchBar } from '../../components/explore/ListingSearchBar';
import { SortHeader } from '../../components/explore/SortHeader';
import { EmptyState, PagedList } from '../../components/feedback';
import { Banner } from '../../components/listings/Banner';
import { Screen } from '../../components/navigation';
import { spacing } from '../../design-system/tokens';
import { useExploreListings, useLiveListingWindow } from '../../hooks/explore';
import { useListingSearch } from '../../hooks/listingSearch';
import { openRoute } from '../../navigation/openRoute';

const BANNER_ROW_INDEX = 1;

export function ExploreScreen({ navigation }) {
  const { t } = useTranslation();
  const listingSearch = useListingSearch();
  const listings = useExploreListings(listingSearch.params);
  const trackViewableItems = useLiveListingWindow(listings.data);

  const listRef = useRef(null);
  const serializedParams = JSON.stringify(listingSearch.params);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [serializedParams]);

  const listHeader = (
    <Column gap="xs">
      <CategoryChips
        vehicleType={listingSearch.vehicleType}
        onChange={listingSearch.setVehicleType}
      />
      <ActiveFilterChips filters={listingSearch.filters} onChange={listingSearch.setFilters} />
      {listings.data?.length !== 0 && (
        <SortHeader ordering={listingSearch.ordering} onChange={listingSearch.setOrdering} />
      )}
    </Column>
  );

  const emptyState = listingSearch.isNarrowed ? (
    <EmptyState
      icon={SearchX}
      title={t('explore.noResultsTitle')}
      message={t('explore.noResultsMessage')}
      actionLabel={t('explore.noResultsAction')}
      onAction={listingSearch.clearSearch}
    />
  ) : (
    <EmptyState
      icon={CarFront}
      title={t('explore.emptyTitle')}
      message={t('explore.emptyMessage')}
      actionLabel={t('explore.emptyAction')}
      onAction={() => openRoute(navigation, 'Sell')}
    />
  );

  return (
    <Screen isScrollable={false} header={<ExploreHeader />}>
      <ListingSearchBar listingSearch={listingSearch} />
      <PagedList
        ref={listRef}
        query={listings}
        gap="gutter"
        header={listHeader}
        ListHeaderComponentStyle={styles.listHeader}
        empty={emptyState}
        skeleton={<ListingCardsSkeleton />}
        renderItem={renderListing}
        initialNumToRender={4}
        windowSize={9}
        onViewableItemsChanged={trackViewableItems}
      />
    </Screen>
  );
}

function renderListing({ item, index }) {
  return (
    <Column gap="gutter">
      <ListingCard listing={item} />
      {index === BANNER_ROW_INDEX && <ProtectionBanner />}
    </Column>
  );
}

function ProtectionBanner() {
  const { t } = useTranslation();
  return (
    <Banner
      icon={ShieldCheck}
      title={t('explore.protectionTitle')}
      message={t('explore.protectionMessage')}
    />
  );
}

const styles = StyleSheet.create({ listHeader: { marginBottom: -spacing.md } });
