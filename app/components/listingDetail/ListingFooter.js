import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getBidBlocker } from '../../domain/bidding';
import { formatPesos } from '../../domain/money';
import { openRoute } from '../../navigation/openRoute';
import { Button, Caption, Column, Row, Text } from '../base';
import { ShowroomContactButton } from '../showroom/ShowroomContactButton';

export function ListingFooter({ listing, onBid }) {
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
    <Column flex={1} accessible aria-live="polite">
      <Caption>
        {hasBids ? t('explore.topBid', { count: listing.bid_count }) : t('explore.detail.noBids')}
      </Caption>
      <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {formatPesos(hasBids ? listing.top_bid_amount : listing.asking_price)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ bidButton: { minWidth: '38%' } });
