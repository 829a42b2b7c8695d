import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useRequireMember } from '../../context/SignInContext';
import { radii } from '../../design-system/tokens';
import { useRefreshControl } from '../../hooks/refreshControl';
import { Button, Column, Notice, SectionHeader, Text } from '../base';
import { InstalmentEstimate } from '../credit/InstalmentEstimate';
import { CacheAge } from '../feedback';
import { QuestionsSection } from '../questions/QuestionsSection';
import { DealerOfferCard } from './DealerOfferCard';
import { ListingBody } from './ListingBody';
import { ListingGallery, useGallerySize } from './ListingGallery';
import { ListingSummary } from './ListingSummary';
import { ListingToolbar, TOOLBAR_HEIGHT } from './ListingToolbar';
import { LowPriceWarning } from './LowPriceWarning';
import { OwnBidNotice } from './OwnBidNotice';
import { PapersSection } from './PapersSection';
import { PriceRatingCard } from './PriceRatingCard';
import { SpecsCard } from './SpecsCard';

/** `query` is a loaded `useListingDetail`, and `openListing` its row of `useOpenListings`. */
export function ListingContent({ query, openListing, onRefresh, onBid }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const refreshControl = useRefreshControl(onRefresh);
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
        <ListingBody>
          <CacheAge query={query} />
          <Column gap="sm">
            <ListingSummary listing={listing} />
            {listing.status === 'active' && !isSuspicious && (
              <InstalmentEstimate price={listing.asking_price} />
            )}
          </Column>
          {isSuspicious && <LowPriceWarning listing={listing} />}
          <OwnBidNotice listing={listing} />
          {openListing && (
            <DealerOfferCard listing={listing} firmOffer={openListing.firm_offer} onBid={onBid} />
          )}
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
        </ListingBody>
      </ScrollView>
      <ListingToolbar listing={listing} isOpaque={isGalleryHidden} />
    </>
  );
}
