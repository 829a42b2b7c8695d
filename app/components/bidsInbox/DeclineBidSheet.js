import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useDeclineBid } from '../../hooks/bidsInbox';
import { ConfirmSheet } from '../feedback';

export function DeclineBidSheet({ bid, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const declineBid = useDeclineBid();

  async function confirmDecline() {
    await declineBid.mutateAsync(bid.id);
    toast.showSuccess(t('deals.inbox.declined'));
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('deals.inbox.declineTitle')}
      message={t('deals.inbox.declineMessage', { number: bid.bidder_number })}
      confirmLabel={t('deals.inbox.declineConfirm')}
      onConfirm={confirmDecline}
      onClose={onClose}
    />
  );
}
