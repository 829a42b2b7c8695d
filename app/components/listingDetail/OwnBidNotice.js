import { useNavigation } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';

import { formatPesos } from '../../domain/money';
import { Notice, Touchable } from '../base';

export function OwnBidNotice({ listing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A live event that takes the top bid below the viewer's own means that theirs was closed.
  if (listing.own_bid_amount === null || listing.own_bid_amount > listing.top_bid_amount)
    return null;

  const isLeading = listing.own_bid_amount === listing.top_bid_amount;
  return (
    <Touchable onPress={() => navigation.navigate('MyBids', undefined, { pop: true })}>
      <Notice
        icon={Gavel}
        tone={isLeading ? 'success' : 'warning'}
        title={t(`explore.myBids.statuses.${isLeading ? 'active' : 'outbid'}`)}
        message={t('explore.detail.ownBid', { amount: formatPesos(listing.own_bid_amount) })}
      />
    </Touchable>
  );
}
