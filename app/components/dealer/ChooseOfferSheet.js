import { useNavigation } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { formatPesos } from '../../domain/money';
import { useChooseDealerOffer } from '../../hooks/dealerOffers';
import { Notice } from '../base';
import { ConfirmSheet } from '../feedback';
import { ReceivedOfferCard } from './ReceivedOfferCard';

export function ChooseOfferSheet({ offer, listing, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const chooseOffer = useChooseDealerOffer();

  async function confirmChoice() {
    const introduction = await chooseOffer.mutateAsync(offer.id);
    toast.showSuccess(t('dealer.offers.chosen'));
    navigation.navigate('Introduction', { introductionId: introduction.id });
  }

  return (
    <ConfirmSheet
      title={t('dealer.offers.chooseTitle')}
      message={t('dealer.offers.chooseMessage')}
      confirmLabel={t('dealer.offers.chooseConfirm')}
      onConfirm={confirmChoice}
      onClose={onClose}
    >
      <ReceivedOfferCard offer={offer} askingPrice={listing.asking_price} />
      {listing.top_bid_amount > offer.amount && (
        <Notice
          tone="warning"
          icon={Gavel}
          message={t('dealer.offers.higherBid', { amount: formatPesos(listing.top_bid_amount) })}
        />
      )}
    </ConfirmSheet>
  );
}
