import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/base';
import { ListingCard, ListingCardsSkeleton } from '../../components/explore/ListingCard';
import { EmptyState, PagedList } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { useFavourites } from '../../hooks/favourites';
import { openRoute } from '../../navigation/openRoute';

export function FavouritesScreen({ navigation }) {
  const { t } = useTranslation();
  const favourites = useFavourites();
  return (
    <Screen title={t('explore.favourites.title')} isScrollable={false}>
      <PagedList
        query={favourites}
        gap="gutter"
        header={
          favourites.data?.length > 0 && (
            <Caption align="center">{t('explore.favourites.priceDropHint')}</Caption>
          )
        }
        skeleton={<ListingCardsSkeleton />}
        empty={
          <EmptyState
            icon={Heart}
            title={t('explore.favourites.emptyTitle')}
            message={t('explore.favourites.emptyMessage')}
            actionLabel={t('explore.browse')}
            onAction={() => openRoute(navigation, 'Explore')}
          />
        }
        renderItem={({ item }) => <ListingCard listing={item} />}
      />
    </Screen>
  );
}
