import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { useToast } from '../context/ToastContext';
import { formatPesos } from '../domain/money';

export function useShareListing() {
  const { t } = useTranslation();
  const toast = useToast();
  return ({ title, asking_price: price, share_url: url }) => {
    const message = t('explore.detail.shareMessage', { title, price: formatPesos(price), url });
    return Share.share({ message }).catch(() => toast.showError(t('explore.detail.shareFailed')));
  };
}
