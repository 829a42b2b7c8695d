import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../design-system/tokens';
import { Column } from '../base';
import { PagedList } from '../feedback';
import { ListingCard, ListingCardsSkeleton } from './ListingCard';

const BANNER_ROW_INDEX = 1;
// FlashList's default would leave the new listings of a refresh above the viewport.
const NO_SCROLL_ANCHOR = { disabled: true };

/**
 * A PagedList of listing cards, with the stable element `banner` after the second. It recycles its
 * rows, so scrolling updates a card's native views and does not create new ones.
 */
export function ListingList({ query, banner, ...listProps }) {
  // FlashList does not render a row again when only its index changes.
  const bannerListingId = banner && query.data?.[BANNER_ROW_INDEX]?.id;
  const renderListing = useCallback(
    ({ item }) => (
      <Column gap="gutter" style={styles.row}>
        <ListingCard listing={item} />
        {item.id === bannerListingId && banner}
      </Column>
    ),
    [bannerListingId, banner],
  );

  return (
    <PagedList
      ListComponent={FlashList}
      query={query}
      gap={null}
      skeleton={<ListingCardsSkeleton />}
      renderItem={renderListing}
      getItemType={getCardType}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      ListHeaderComponentStyle={styles.header}
      {...listProps}
    />
  );
}

/** A card is recycled for a listing of its type, whose tags have the same icons. */
function getCardType({ is_in_showroom: isInShowroom, price_rating: priceRating }) {
  return `${isInShowroom}-${priceRating}`;
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.gutter },
  row: { paddingBottom: spacing.gutter },
});
