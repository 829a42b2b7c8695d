import * as Haptics from 'expo-haptics';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { useRequireMember } from '../../context/SignInContext';
import { useSetFavourite } from '../../hooks/favourites';
import { IconButton } from '../base';

export function FavouriteButton({ listing, style }) {
  const { t } = useTranslation();
  const requireMember = useRequireMember();
  const setFavourite = useSetFavourite();
  const isFavourite = listing.is_favourite;

  function toggleFavourite() {
    Haptics.selectionAsync();
    requireMember(() => setFavourite({ listingId: listing.id, isFavourite: !isFavourite }));
  }

  return (
    <IconButton
      icon={Heart}
      variant="outlined"
      label={t(isFavourite ? 'explore.favourites.remove' : 'explore.favourites.add', {
        title: listing.title,
      })}
      color={isFavourite ? 'brand' : 'text'}
      fill={isFavourite ? 'brand' : 'transparent'}
      onPress={toggleFavourite}
      style={style}
    />
  );
}
