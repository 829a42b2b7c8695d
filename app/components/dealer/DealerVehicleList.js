import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDealerListings } from '../../hooks/dealerOffers';
import { ActiveFilterChips } from '../explore/ActiveFilterChips';
import { ListingSearchBar } from '../explore/ListingSearchBar';
import { EmptyState, PagedList } from '../feedback';
import { DealerVehicleCard } from './DealerVehicleCard';
import { OfferSheet } from './OfferSheet';

export function DealerVehicleList({ listingSearch }) {
  const { t } = useTranslation();
  const { filters, setFilters, params, isNarrowed, clearSearch } = listingSearch;
  const query = useDealerListings(params);
  const [selectedListing, setSelectedListing] = useState(null);
  const emptyKey = `dealer.tab.empty.${isNarrowed ? 'filtered' : 'vehicles'}`;

  return (
    <>
      <ListingSearchBar listingSearch={listingSearch} />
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
