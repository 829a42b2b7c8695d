import Eye from 'lucide-react-native/icons/eye';
import Gavel from 'lucide-react-native/icons/gavel';
import MessageQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import Store from 'lucide-react-native/icons/store';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  Heading,
  IconButton,
  ListGroup,
  ListRow,
  Photo,
  PlateBadge,
  Row,
  Text,
} from '../../components/base';
import { CacheAge, QueryView, Skeleton, SkeletonGroup } from '../../components/feedback';
import { Header, Screen } from '../../components/navigation';
import { DeleteListingSheet } from '../../components/sell/DeleteListingSheet';
import { ListingActions } from '../../components/sell/ListingActions';
import { ListingNextStep } from '../../components/sell/ListingNextStep';
import { ListingStatusTag } from '../../components/sell/ListingStatusTag';
import { formatPriceAndDaysLive } from '../../components/sell/listingSummary';
import { spacing } from '../../design-system/tokens';
import { formatPesos } from '../../domain/money';
import { hasOpenConsignment, isDeletable, isForSale } from '../../domain/myListing';
import { useMyListing } from '../../hooks/myListings';
import { openRoute } from '../../navigation/openRoute';

export function ManageListingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { listingId } = route.params;
  const query = useMyListing(listingId);
  const [isDeleting, setIsDeleting] = useState(false);
  const openScreen = (name) => navigation.navigate(name, { listingId });
  const previewButton = query.data?.status === 'active' && (
    <IconButton icon={Eye} label={t('sell.preview')} onPress={() => openScreen('ListingDetail')} />
  );

  return (
    <Screen
      header={<Header title={t('sell.manageTitle')} trailing={previewButton} />}
      onRefresh={query.refetch}
    >
      <CacheAge query={query} />
      <QueryView query={query} skeleton={<ManageSkeleton />}>
        {(listing) => (
          <>
            <Overview listing={listing} />
            <ListingNextStep listing={listing} navigation={navigation} />
            {isForSale(listing) && <Activity listing={listing} openScreen={openScreen} />}
            {isDeletable(listing) && (
              <ListingActions
                title={t('sell.manageGroup')}
                listing={listing}
                navigation={navigation}
                onDelete={() => setIsDeleting(true)}
              />
            )}
            {isDeleting && (
              <DeleteListingSheet
                listing={listing}
                onDeleted={() => openRoute(navigation, 'Sell')}
                onClose={() => setIsDeleting(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Overview({ listing }) {
  return (
    <Column gap="md">
      <Column>
        <Photo url={listing.thumbnail_url} style={styles.photo} />
        <ListingStatusTag listing={listing} style={styles.status} />
      </Column>
      <Column gap="xs">
        <Heading variant="heading">{listing.title}</Heading>
        <Row>
          <Text color="secondaryText" flex={1}>
            {formatPriceAndDaysLive(listing)}
          </Text>
          <PlateBadge plate={listing.plate} />
        </Row>
      </Column>
    </Column>
  );
}

function Activity({ listing, openScreen }) {
  const { t } = useTranslation();
  const bidCount = t('sell.bidCount', { count: listing.bid_count });
  const topBid = t('sell.topBid', { amount: formatPesos(listing.top_bid_amount) });
  return (
    <ListGroup title={t('sell.activityGroup')}>
      <ListRow
        icon={Gavel}
        title={t('sell.bids')}
        subtitle={listing.bid_count > 0 ? `${bidCount} · ${topBid}` : bidCount}
        onPress={() => openScreen('BidsInbox')}
      />
      <ListRow
        icon={MessageQuestion}
        title={t('sell.questions')}
        subtitle={t('sell.questionCount', { count: listing.unanswered_question_count })}
        onPress={() => openScreen('ListingQuestions')}
      />
      {listing.dealer_offers_available && (
        <ListRow
          icon={Store}
          title={
            listing.dealer_offers_enabled
              ? t('sell.dealerOfferCount', { count: listing.dealer_offer_count })
              : t('sell.receiveDealerOffers')
          }
          onPress={() => openScreen('DealerOffers')}
        />
      )}
      <ListRow
        icon={Warehouse}
        title={
          hasOpenConsignment(listing)
            ? t(`sell.consignmentStatuses.${listing.consignment_status}`)
            : t('sell.requestConsignment')
        }
        subtitle={t('sell.consignmentHint')}
        onPress={() => openScreen('Consignment')}
      />
    </ListGroup>
  );
}

function ManageSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={196} radius="card" />
      <Skeleton width="60%" height={22} />
      <Skeleton width="40%" />
      <Skeleton height={200} radius="card" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9 },
  status: { position: 'absolute', top: spacing.md, left: spacing.md },
});
