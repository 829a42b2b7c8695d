import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { isForSale } from '../../domain/myListing';
import { useDeleteListing } from '../../hooks/myListings';
import { ConfirmSheet } from '../feedback';

export function DeleteListingSheet({ listing, onDeleted, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const deleteListing = useDeleteListing();

  async function confirmDeletion() {
    await deleteListing.mutateAsync(listing.id);
    toast.showSuccess(t('sell.deleted'));
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      title={t('sell.deleteTitle', { title: listing.title })}
      message={t(isForSale(listing) ? 'sell.deleteForSaleMessage' : 'sell.deleteMessage')}
      confirmLabel={t('sell.confirmDelete')}
      isDestructive
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
