import { useNavigation } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';

import { formatPesos } from '../../domain/money';
import { Notice, Touchable } from '../base';

export function OwnBidNotice({ listing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeading = listing.own_bid_amount >= listing.top_bid_amount;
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
