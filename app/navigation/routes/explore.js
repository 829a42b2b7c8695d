import { MyBidsScreen } from '../../screens/bids/MyBidsScreen';
import { FavouritesScreen } from '../../screens/explore/FavouritesScreen';
import { ListingDetailScreen } from '../../screens/explore/ListingDetailScreen';

export const exploreRoutes = [
  {
    name: 'ListingDetail',
    path: 'listings/:listingId',
    getComponent: () => ListingDetailScreen,
    isPublic: true,
  },
  { name: 'MyBids', path: 'my-bids', getComponent: () => MyBidsScreen },
  { name: 'Favourites', path: 'favourites', getComponent: () => FavouritesScreen },
];
