import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getBidBlocker } from '../../domain/bidding';
import { formatPesos } from '../../domain/money';
import { formatTimeAgo } from '../../i18n/dates';
import {
  Button,
  ButtonRow,
  Caption,
  Card,
  Column,
  DetailRow,
  Divider,
  Tag,
  Touchable,
} from '../base';
import { VehicleRow } from '../listings/VehicleRow';

const STATUS_TONES = {
  active: 'success',
  outbid: 'warning',
  accepted: 'brand',
  declined: 'neutral',
  withdrawn: 'neutral',
  failed: 'neutral',
};

export function OwnBidCard({ bid, onBidAgain, onWithdraw }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { listing } = bid;
  const status = bid.introduction_status === 'failed' ? 'failed' : bid.status;
  const isOpen = status === 'active' || status === 'outbid';
  const blocker = getBidBlocker(listing);
  const canBidAgain = blocker === null && status !== 'active';

  return (
    <Card>
      <Touchable onPress={() => navigation.push('ListingDetail', { listingId: listing.id })}>
        <VehicleRow isLarge vehicle={listing} subtitle={formatTimeAgo(bid.created_at)}>
          <Tag tone={STATUS_TONES[status]} label={t(`explore.myBids.statuses.${status}`)} />
        </VehicleRow>
      </Touchable>
      <Divider />
      <Column gap="xs">
        <DetailRow isTotal label={t('explore.bid.title')} value={formatPesos(bid.amount)} />
        {status === 'outbid' && (
          <DetailRow
            label={t('explore.myBids.topBid')}
            value={formatPesos(listing.top_bid_amount)}
          />
        )}
        <DetailRow
          label={t('explore.myBids.askingPrice')}
          value={formatPesos(listing.asking_price)}
        />
      </Column>
      {blocker && status !== 'accepted' && <Caption>{t(`explore.blockers.${blocker}`)}</Caption>}
      {status === 'accepted' && (
        <Button
          isCompact
          label={t('explore.myBids.openIntroduction')}
          onPress={() =>
            navigation.navigate('Introduction', { introductionId: bid.introduction_id })
          }
        />
      )}
      {(isOpen || canBidAgain) && (
        <ButtonRow>
          {isOpen && (
            <Button
              isCompact
              flex={canBidAgain ? undefined : 1}
              variant="secondary"
              label={t('explore.myBids.withdraw')}
              onPress={onWithdraw}
            />
          )}
          {canBidAgain && (
            <Button
              isCompact
              flex={1}
              variant={isOpen ? 'primary' : 'outlined'}
              label={t('explore.myBids.bidAgain')}
              onPress={onBidAgain}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}
