import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Store from 'lucide-react-native/icons/store';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../design-system/tokens';
import { formatPesos } from '../../domain/money';
import { hasOpenConsignment, isDeletable, isForSale } from '../../domain/myListing';
import { Button, Caption, Card, Column, IconButton, Row, Text, Touchable } from '../base';
import { VehicleRow } from '../listings/VehicleRow';
import { ListingNextStep } from './ListingNextStep';
import { ListingStatusTag } from './ListingStatusTag';
import { formatPriceAndDaysLive } from './listingSummary';

export const MyListingCard = memo(function MyListingCard({ listing, navigation, onOpenActions }) {
  const { t } = useTranslation();
  const openScreen = (name) => navigation.navigate(name, { listingId: listing.id });
  return (
    <Card role="group" aria-label={listing.title}>
      <Row gap={null} align="flex-start">
        <Touchable onPress={() => openScreen('ManageListing')} style={styles.vehicle}>
          <VehicleRow vehicle={listing} subtitle={formatPriceAndDaysLive(listing)} isLarge>
            <ListingStatusTag listing={listing} style={styles.status} />
          </VehicleRow>
        </Touchable>
        {isDeletable(listing) && (
          <IconButton
            icon={Ellipsis}
            label={t('sell.actionsFor', { title: listing.title })}
            onPress={() => onOpenActions(listing)}
            style={styles.actions}
          />
        )}
      </Row>
      {isForSale(listing) && <SaleActivity listing={listing} openScreen={openScreen} />}
      <ListingNextStep listing={listing} navigation={navigation} variant="secondary" isCompact />
    </Card>
  );
});

function SaleActivity({ listing, openScreen }) {
  const { t } = useTranslation();
  return (
    <Column style={styles.activity}>
      {!listing.is_in_showroom && (
        <ActivityLink
          title={t('sell.bidCount', { count: listing.bid_count })}
          detail={
            listing.bid_count > 0 &&
            t('sell.topBid', { amount: formatPesos(listing.top_bid_amount) })
          }
          onPress={() => openScreen('BidsInbox')}
        />
      )}
      {listing.unanswered_question_count > 0 && (
        <ActivityLink
          title={t('sell.questionCount', { count: listing.unanswered_question_count })}
          onPress={() => openScreen('ListingQuestions')}
        />
      )}
      {listing.dealer_offers_available && listing.dealer_offers_enabled && (
        <ActivityLink
          title={t('sell.dealerOfferCount', { count: listing.dealer_offer_count })}
          onPress={() => openScreen('DealerOffers')}
        />
      )}
      {listing.dealer_offers_available && !listing.dealer_offers_enabled && (
        <Button
          variant="secondary"
          isCompact
          icon={Store}
          label={t('sell.receiveDealerOffers')}
          onPress={() => openScreen('DealerOffers')}
        />
      )}
      {hasOpenConsignment(listing) ? (
        <ActivityLink
          title={t(`sell.consignmentStatuses.${listing.consignment_status}`)}
          onPress={() => openScreen('Consignment')}
        />
      ) : (
        <Button
          variant="link"
          isCompact
          label={t('sell.requestConsignment')}
          onPress={() => openScreen('Consignment')}
        />
      )}
    </Column>
  );
}

function ActivityLink({ title, detail, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Caption flex={1}>
        <Text variant="captionStrong">{title}</Text>
        {Boolean(detail) && ` · ${detail}`}
      </Caption>
      <Text variant="captionStrong" color="link">
        {t('sell.view')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  vehicle: { flex: 1 },
  status: { marginTop: spacing.xs },
  actions: { marginTop: -spacing.md, marginRight: -spacing.md },
  activity: { marginBottom: -spacing.md },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
