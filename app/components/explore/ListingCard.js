import { useNavigation } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../design-system/largeText';
import { spacing } from '../../design-system/tokens';
import { formatPesos } from '../../domain/money';
import { formatKm } from '../../domain/numbers';
import { Caption, Column, Icon, Photo, Row, Tag, Text, Touchable } from '../base';
import { Skeleton, SkeletonGroup } from '../feedback';
import { FavouriteButton } from './FavouriteButton';
import { PriceRatingTag } from './PriceRatingTag';

/**
 * Memoized, so that a live bid renders its own card only. ListingList reuses a mounted card for
 * another listing, so neither it nor its children may keep a listing's state.
 */
export const ListingCard = memo(function ListingCard({ listing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isActive = listing.status === 'active';
  const details = [
    formatKm(listing.km),
    t(`common.transmissions.${listing.transmission}`),
    listing.city_name,
  ];

  return (
    <View>
      <Touchable
        onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
        style={styles.card}
      >
        <Photo url={listing.thumbnail_url} style={[styles.photo, !isActive && styles.inactive]} />
        <Column style={styles.text}>
          <TitleAndPrice listing={listing} />
          <Caption>{details.join(' · ')}</Caption>
          {isActive && <BidLine listing={listing} />}
        </Column>
        <Row gap="sm" wrap style={styles.tags}>
          {isActive ? (
            <HighlightTags
              isInShowroom={listing.is_in_showroom}
              priceRating={listing.price_rating}
              hasSingleOwner={listing.owner_count === 1}
            />
          ) : (
            <Tag isOnPhoto label={t(`explore.statuses.${listing.status}`)} />
          )}
        </Row>
      </Touchable>
      <FavouriteButton listing={listing} style={styles.favourite} />
    </View>
  );
});

function TitleAndPrice({ listing }) {
  const hasLargeText = useHasLargeText();
  const Layout = hasLargeText ? Column : Row;
  return (
    <Layout align="flex-start">
      <Text variant="bodyStrong" flex={hasLargeText ? undefined : 1} numberOfLines={2}>
        {listing.title}
      </Text>
      <Text variant="subheading">{formatPesos(listing.asking_price)}</Text>
    </Layout>
  );
}

const HighlightTags = memo(function HighlightTags({ isInShowroom, priceRating, hasSingleOwner }) {
  const { t } = useTranslation();
  const rating = priceRating === 'high' ? null : priceRating;
  return (
    <>
      {isInShowroom && <Tag isOnPhoto tone="brand" icon={Sparkles} label={t('explore.showroom')} />}
      <PriceRatingTag isOnPhoto rating={rating} />
      {!rating && hasSingleOwner && <Tag isOnPhoto label={t('explore.singleOwner')} />}
    </>
  );
});

function BidLine({ listing }) {
  const { t } = useTranslation();
  if (listing.is_in_showroom) return <Caption>{t('explore.soldByTrato')}</Caption>;
  const hasBids = listing.bid_count > 0;
  return (
    <Row gap="sm">
      <Icon icon={Gavel} size={16} color={hasBids ? 'brand' : 'secondaryText'} />
      {hasBids ? (
        <Caption flex={1}>
          <Text variant="captionStrong">{formatPesos(listing.top_bid_amount)}</Text>{' '}
          {t('explore.topBidSuffix', { count: listing.bid_count })}
        </Caption>
      ) : (
        <Caption flex={1}>{t('explore.noBids')}</Caption>
      )}
    </Row>
  );
}

export function ListingCardsSkeleton() {
  return (
    <SkeletonGroup gap="gutter">
      {[0, 1].map((index) => (
        <Column key={index} gap="sm">
          <Skeleton height="auto" radius="card" style={styles.photo} />
          <Row justify="space-between">
            <Skeleton width="50%" height={18} />
            <Skeleton width="30%" height={18} />
          </Row>
          <Skeleton width="65%" />
          <Skeleton width="55%" />
        </Column>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm + 2 },
  photo: { aspectRatio: 1.6 },
  inactive: { opacity: 0.5 },
  text: { gap: 2 },
  tags: { position: 'absolute', top: spacing.lg, left: spacing.md, right: 64 },
  favourite: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
