import { useScrollToTop } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CarFront from 'lucide-react-native/icons/car-front';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, SectionHeader } from '../../components/base';
import { ActiveFilterChips } from '../../components/explore/ActiveFilterChips';
import { CategoryChips } from '../../components/explore/CategoryChips';
import { ExploreHeader } from '../../components/explore/ExploreHeader';
import { FiltersSheet } from '../../components/explore/FiltersSheet';
import { ListingCard, ListingCardsSkeleton } from '../../components/explore/ListingCard';
import { ProtectionNote } from '../../components/explore/ProtectionNote';
import { SearchPill } from '../../components/explore/SearchPill';
import { SortSheet } from '../../components/explore/SortSheet';
import { EmptyState, PagedList } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { spacing } from '../../design-system/tokens';
import { listActiveFilterGroups } from '../../domain/exploreFilters';
import { useExploreListings, useLiveListingWindow } from '../../hooks/explore';
import { useListingSearch } from '../../hooks/listingSearch';
import { openRoute } from '../../navigation/openRoute';

const PROTECTION_NOTE_INDEX = 1;

export function ExploreScreen({ navigation }) {
  const { t } = useTranslation();
  const {
    search,
    setSearch,
    filters,
    setFilters,
    vehicleType,
    setVehicleType,
    ordering,
    setOrdering,
    params,
    isNarrowed,
    clearSearch,
  } = useListingSearch();
  const [openSheet, setOpenSheet] = useState(null);

  const listings = useExploreListings(params);
  const trackViewableItems = useLiveListingWindow(listings.data);

  const listRef = useRef(null);
  const serializedParams = JSON.stringify(params);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [serializedParams]);

  const listHeader = (
    <Column gap="xs">
      <CategoryChips vehicleType={vehicleType} onChange={setVehicleType} />
      <ActiveFilterChips filters={filters} onChange={setFilters} />
      <SectionHeader
        title={t(`explore.orderings.${ordering}`)}
        trailing={
          <Button
            variant="link"
            isCompact
            icon={ArrowUpDown}
            label={t('explore.sort')}
            onPress={() => setOpenSheet('sort')}
          />
        }
      />
    </Column>
  );

  const emptyState = isNarrowed ? (
    <EmptyState
      icon={SearchX}
      title={t('explore.noResultsTitle')}
      message={t('explore.noResultsMessage')}
      actionLabel={t('explore.noResultsAction')}
      onAction={clearSearch}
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
      <SearchPill
        value={search}
        onChangeText={setSearch}
        filterCount={listActiveFilterGroups(filters).length}
        onOpenFilters={() => setOpenSheet('filters')}
      />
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
      {openSheet === 'filters' && (
        <FiltersSheet
          filters={filters}
          vehicleType={vehicleType}
          onChange={setFilters}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'sort' && (
        <SortSheet ordering={ordering} onChange={setOrdering} onClose={() => setOpenSheet(null)} />
      )}
    </Screen>
  );
}

function renderListing({ item, index }) {
  return (
    <Column gap="gutter">
      <ListingCard listing={item} />
      {index === PROTECTION_NOTE_INDEX && <ProtectionNote />}
    </Column>
  );
}

const styles = StyleSheet.create({ listHeader: { marginBottom: -spacing.md } });
