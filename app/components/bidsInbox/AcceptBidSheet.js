import { useNavigation } from '@react-navigation/native';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { formatPesos } from '../../domain/money';
import { useAcceptBid } from '../../hooks/bidsInbox';
import { Card, DetailRow, Notice } from '../base';
import { ConfirmSheet } from '../feedback';

export function AcceptBidSheet({ bid, topBid, askingPrice, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const acceptBid = useAcceptBid();

  async function confirmAcceptance() {
    const introduction = await acceptBid.mutateAsync(bid.id);
    toast.showSuccess(t('deals.inbox.accepted'));
    navigation.navigate('Introduction', { introductionId: introduction.id });
  }

  return (
    <ConfirmSheet
      title={t('deals.inbox.acceptTitle')}
      message={t('deals.inbox.acceptMessage')}
      confirmLabel={t('deals.inbox.acceptConfirm')}
      onConfirm={confirmAcceptance}
      onClose={onClose}
    >
      <Card gap="xs">
        <DetailRow
          isTotal
          label={t('deals.inbox.bidder', { number: bid.bidder_number })}
          value={formatPesos(bid.amount)}
        />
        {Boolean(askingPrice) && (
          <DetailRow label={t('deals.inbox.askingPriceLabel')} value={formatPesos(askingPrice)} />
        )}
      </Card>
      {topBid?.amount > bid.amount && (
        <Notice
          tone="warning"
          icon={TrendingUp}
          message={t('deals.inbox.higherBidWarning', { amount: formatPesos(topBid.amount) })}
        />
      )}
    </ConfirmSheet>
  );
}
