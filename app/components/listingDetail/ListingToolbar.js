import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../design-system/tokens';
import { useShareListing } from '../../hooks/explore';
import { Column, IconButton, Row, Text } from '../base';
import { FavouriteButton } from '../explore/FavouriteButton';

export const TOOLBAR_HEIGHT = 64;

/** Floats over the photos. With `isOpaque`, once they have scrolled away, it shows the title. */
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
          <Text variant="bodyStrong" numberOfLines={1}>
            {listing.title}
          </Text>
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
