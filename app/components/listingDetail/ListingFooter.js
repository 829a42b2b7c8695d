import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getBidBlocker } from '../../domain/bidding';
import { openRoute } from '../../navigation/openRoute';
import { Button, Caption, Row } from '../base';
import { ShowroomContactButton } from '../showroom/ShowroomContactButton';
import { DealerFooter } from './DealerFooter';
import { FooterAmount } from './FooterAmount';

/** `openListing` is the listing's row of `useOpenListings`, which `isLoading` may still bring. */
export function ListingFooter({ listing, openListing, isLoading, onBid }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const blocker = getBidBlocker(listing);

  if (listing.is_owner) {
    return (
      <Row>
        <TopBid listing={listing} />
        <Button
          label={t('explore.detail.manage')}
          onPress={() =>
            navigation.navigate('ManageListing', { listingId: listing.id }, { pop: true })
          }
        />
      </Row>
    );
  }
  if (blocker === 'showroom') return <ShowroomContactButton listing={listing} />;
  if (openListing) return <DealerFooter listing={listing} firmOffer={openListing.firm_offer} />;
  if (listing.status !== 'active') {
    return (
      <>
        <Caption align="center">{t(`explore.blockers.${blocker}`)}</Caption>
        <Button label={t('explore.browse')} onPress={() => openRoute(navigation, 'Explore')} />
      </>
    );
  }
  return (
    <>
      {blocker && <Caption>{t(`explore.blockers.${blocker}`)}</Caption>}
      <Row>
        <TopBid listing={listing} />
        <Button
          label={t('explore.bid.action')}
          isDisabled={blocker !== null}
          isLoading={isLoading}
          onPress={onBid}
          style={styles.bidButton}
        />
      </Row>
    </>
  );
}

function TopBid({ listing }) {
  const { t } = useTranslation();
  const hasBids = listing.bid_count > 0;
  return (
    <FooterAmount
      label={
        hasBids ? t('explore.topBid', { count: listing.bid_count }) : t('explore.detail.noBids')
      }
      amount={hasBids ? listing.top_bid_amount : listing.asking_price}
    />
  );
}

const styles = StyleSheet.create({ bidButton: { minWidth: '38%' } });
