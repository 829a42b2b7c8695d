import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useRequireMember } from '../../context/SignInContext';
import { colors, radii, spacing } from '../../design-system/tokens';
import { useRefreshControl } from '../../hooks/refreshControl';
import { Button, Column, Notice, SectionHeader, Text } from '../base';
import { InstalmentEstimate } from '../credit/InstalmentEstimate';
import { CacheAge, Skeleton, SkeletonGroup } from '../feedback';
import { QuestionsSection } from '../questions/QuestionsSection';
import { ListingGallery, useGallerySize } from './ListingGallery';
import { ListingSummary } from './ListingSummary';
import { ListingToolbar, TOOLBAR_HEIGHT } from './ListingToolbar';
import { OwnBidNotice } from './OwnBidNotice';
import { PapersSection } from './PapersSection';
import { LowPriceWarning, PriceRatingCard } from './PriceRatingCard';
import { SpecsCard } from './SpecsCard';

/** `query` is a loaded `useListingDetail`. */
export function ListingContent({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const refreshControl = useRefreshControl(query.refetch);
  const galleryBottom = useGallerySize().height - radii.sheet;
  const [isGalleryHidden, setIsGalleryHidden] = useState(false);
  const listing = query.data;
  const isSuspicious = listing.price_rating === 'suspicious';

  function trackScroll({ nativeEvent }) {
    setIsGalleryHidden(nativeEvent.contentOffset.y > galleryBottom - TOOLBAR_HEIGHT);
  }

  function openReport() {
    requireMember(() => navigation.navigate('ReportListing', { listingId: listing.id }));
  }

  return (
    <>
      <ScrollView
        refreshControl={refreshControl}
        onScroll={trackScroll}
        scrollEventThrottle={32}
        keyboardShouldPersistTaps="handled"
      >
        <ListingGallery listing={listing} />
        <Column gap="lg" style={styles.body}>
          <CacheAge query={query} />
          <Column gap="xs">
            <ListingSummary listing={listing} />
            {listing.status === 'active' && <InstalmentEstimate price={listing.asking_price} />}
          </Column>
          {isSuspicious && <LowPriceWarning listing={listing} />}
          <OwnBidNotice listing={listing} />
          <SpecsCard listing={listing} />
          {listing.guide_prices && !isSuspicious && <PriceRatingCard listing={listing} />}
          <PapersSection declaration={listing.legal_declaration} />
          {listing.description !== '' && (
            <Column gap="xs">
              <SectionHeader title={t('explore.detail.description')} />
              <Text>{listing.description}</Text>
            </Column>
          )}
          <QuestionsSection listing={listing} />
          {!listing.is_owner && (
            <Column gap="xs">
              <Notice
                icon={ShieldCheck}
                title={t('explore.detail.adviceTitle')}
                message={t('explore.detail.adviceMessage')}
              />
              <Button
                variant="link"
                isCompact
                icon={Flag}
                label={t('explore.detail.report')}
                onPress={openReport}
              />
            </Column>
          )}
        </Column>
      </ScrollView>
      <ListingToolbar listing={listing} isOpaque={isGalleryHidden} />
    </>
  );
}

export function ListingContentSkeleton() {
  const { height } = useGallerySize();
  return (
    <SkeletonGroup gap={null}>
      <Skeleton height={height} style={styles.photoSkeleton} />
      <Column gap="lg" style={styles.body}>
        <Skeleton width="65%" height={26} />
        <Skeleton width="80%" />
        <Skeleton width="55%" height={32} />
        <Skeleton height={150} radius="card" />
        <Skeleton height={120} radius="card" />
      </Column>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  body: {
    marginTop: -radii.sheet,
    padding: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  photoSkeleton: { borderRadius: 0 },
});
