import { useState } from 'react';

import { listActiveFilterGroups } from '../../domain/exploreFilters';
import { FiltersSheet } from './FiltersSheet';
import { SearchPill } from './SearchPill';

/** The search field and the filters sheet that it opens, over a `useListingSearch()`. */
export function ListingSearchBar({ listingSearch }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SearchPill
        value={listingSearch.search}
        onChangeText={listingSearch.setSearch}
        filterCount={listActiveFilterGroups(listingSearch.filters).length}
        onOpenFilters={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FiltersSheet
          filters={listingSearch.filters}
          vehicleType={listingSearch.vehicleType}
          onChange={listingSearch.setFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
