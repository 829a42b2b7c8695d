import Gavel from 'lucide-react-native/icons/gavel';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Caption, Icon, Row } from '../../components/base';
import { AcceptBidSheet } from '../../components/bidsInbox/AcceptBidSheet';
import { DeclineBidSheet } from '../../components/bidsInbox/DeclineBidSheet';
import { InboxBidCard } from '../../components/bidsInbox/InboxBidCard';
import { InboxHeader } from '../../components/bidsInbox/InboxHeader';
import { EmptyState, PagedList } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { useInboxBids } from '../../hooks/bidsInbox';
import { useMyListing } from '../../hooks/myListings';

export function BidsInboxScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { listingId } = route.params;
  const { data: listing } = useMyListing(listingId);
  const bidsQuery = useInboxBids(listingId);
  const [bidToAccept, setBidToAccept] = useState(null);
  const [bidToDecline, setBidToDecline] = useState(null);
  const topBid = bidsQuery.data?.find((bid) => bid.status === 'active');
  const isInactive = listing && (listing.status !== 'active' || listing.is_in_showroom);

  return (
    <Screen title={t('deals.inbox.title')} isScrollable={false}>
      <PagedList
        query={bidsQuery}
        header={<InboxHeader listing={listing} bidsQuery={bidsQuery} />}
        renderItem={({ item: bid }) => (
          <InboxBidCard
            bid={bid}
            askingPrice={listing?.asking_price}
            onAccept={() => setBidToAccept(bid)}
            onDecline={() => setBidToDecline(bid)}
          />
        )}
        footer={
          topBid && (
            <Row gap="sm" justify="center">
              <Icon icon={Lock} size={14} color="secondaryText" />
              <Caption style={styles.note}>{t('deals.inbox.anonymityNote')}</Caption>
            </Row>
          )
        }
        empty={
          <EmptyState
            icon={Gavel}
            title={t('deals.inbox.emptyTitle')}
            message={t(
              isInactive ? 'deals.inbox.inactiveEmptyMessage' : 'deals.inbox.emptyMessage',
            )}
            actionLabel={t('deals.inbox.emptyAction')}
            onAction={() => navigation.navigate('ManageListing', { listingId }, { pop: true })}
          />
        }
      />
      {bidToAccept && (
        <AcceptBidSheet
          bid={bidToAccept}
          topBid={topBid}
          askingPrice={listing?.asking_price}
          onClose={() => setBidToAccept(null)}
        />
      )}
      {bidToDecline && <DeclineBidSheet bid={bidToDecline} onClose={() => setBidToDecline(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { flexShrink: 1 } });
