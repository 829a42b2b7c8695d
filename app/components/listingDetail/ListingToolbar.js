import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../design-system/tokens';
import { formatPesos } from '../../domain/money';
import { useShareListing } from '../../hooks/listingSharing';
import { Caption, Column, IconButton, Row, Text } from '../base';
import { FavouriteButton } from '../explore/FavouriteButton';

export const TOOLBAR_HEIGHT = 64;

/** Floats over the photos. With `isOpaque`, once they scroll away, it names the vehicle. */
export function ListingToolbar({ listing, isOpaque = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareListing = useShareListing();
  return (
    <Row gap="sm" style={[styles.toolbar, isOpaque && styles.opaque]}>
      <IconButton
        icon={ChevronLeft}
        variant="outlined"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <Column flex={1}>
        {isOpaque && (
          <>
            <Text variant="captionStrong" numberOfLines={1}>
              {listing.title}
            </Text>
            <Caption numberOfLines={1}>{formatPesos(listing.asking_price)}</Caption>
          </>
        )}
      </Column>
      {listing && (
        <IconButton
          icon={Share}
          variant="outlined"
          label={t('explore.detail.share')}
          onPress={() => shareListing(listing)}
        />
      )}
      {listing && !listing.is_owner && <FavouriteButton listing={listing} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: TOOLBAR_HEIGHT,
    paddingHorizontal: spacing.lg,
  },
  opaque: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
});
