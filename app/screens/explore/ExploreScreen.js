import CarFront from 'lucide-react-native/icons/car-front';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { ActiveFilterChips } from '../../components/explore/ActiveFilterChips';
import { CategoryChips } from '../../components/explore/CategoryChips';
import { ExploreHeader } from '../../components/explore/ExploreHeader';
import { ExploreResults } from '../../components/explore/ExploreResults';
import { ListingSearchBar } from '../../components/explore/ListingSearchBar';
import { SortHeader } from '../../components/explore/SortHeader';
import { EmptyState } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { useListingSearch } from '../../hooks/listingSearch';
import { openRoute } from '../../navigation/openRoute';

export function ExploreScreen({ navigation }) {
  const { t } = useTranslation();
  const listingSearch = useListingSearch();

  const chips = (
    <>
      <CategoryChips
        vehicleType={listingSearch.vehicleType}
        onChange={listingSearch.setVehicleType}
      />
      <ActiveFilterChips filters={listingSearch.filters} onChange={listingSearch.setFilters} />
    </>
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
      <ExploreResults
        params={listingSearch.params}
        chips={chips}
        sortHeader={
          <SortHeader ordering={listingSearch.ordering} onChange={listingSearch.setOrdering} />
        }
        empty={emptyState}
      />
    </Screen>
  );
}
