import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/base';
import { ListingList } from '../../components/explore/ListingList';
import { EmptyState } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { useFavourites } from '../../hooks/favourites';
import { openRoute } from '../../navigation/openRoute';

export function FavouritesScreen({ navigation }) {
  const { t } = useTranslation();
  const favourites = useFavourites();
  return (
    <Screen title={t('explore.favourites.title')} isScrollable={false}>
      <ListingList
        query={favourites}
        header={
          favourites.data?.length > 0 && (
            <Caption align="center">{t('explore.favourites.priceDropHint')}</Caption>
          )
        }
        empty={
          <EmptyState
            icon={Heart}
            title={t('explore.favourites.emptyTitle')}
            message={t('explore.favourites.emptyMessage')}
            actionLabel={t('explore.browse')}
            onAction={() => openRoute(navigation, 'Explore')}
          />
        }
      />
    </Screen>
  );
}
