import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listActiveFilterGroups } from '../../domain/exploreFilters';
import { useDealerListings } from '../../hooks/dealerOffers';
import { ActiveFilterChips } from '../explore/ActiveFilterChips';
import { FiltersSheet } from '../explore/FiltersSheet';
import { SearchPill } from '../explore/SearchPill';
import { EmptyState, PagedList } from '../feedback';
import { DealerVehicleCard } from './DealerVehicleCard';
import { OfferSheet } from './OfferSheet';

export function DealerVehicleList({ listingSearch }) {
  const { t } = useTranslation();
  const { search, setSearch, filters, setFilters, params, isNarrowed, clearSearch } = listingSearch;
  const query = useDealerListings(params);
  const [isFiltering, setIsFiltering] = useState(false);
  const [selectedListing, setSelectedListing] = useState(null);
  const emptyKey = `dealer.tab.empty.${isNarrowed ? 'filtered' : 'vehicles'}`;

  return (
    <>
      <SearchPill
        value={search}
        onChangeText={setSearch}
        filterCount={listActiveFilterGroups(filters).length}
        onOpenFilters={() => setIsFiltering(true)}
      />
      <PagedList
        query={query}
        header={<ActiveFilterChips filters={filters} onChange={setFilters} />}
        renderItem={({ item }) => (
          <DealerVehicleCard listing={item} onOffer={() => setSelectedListing(item)} />
        )}
        empty={
          <EmptyState
            icon={isNarrowed ? SearchX : Store}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
            actionLabel={isNarrowed && t('dealer.tab.clearFilters')}
            onAction={clearSearch}
          />
        }
      />
      {isFiltering && (
        <FiltersSheet
          filters={filters}
          onChange={setFilters}
          onClose={() => setIsFiltering(false)}
        />
      )}
      {selectedListing && (
        <OfferSheet
          listing={selectedListing}
          openOffer={selectedListing.firm_offer}
          onClose={() => setSelectedListing(null)}
        />
      )}
    </>
  );
}
