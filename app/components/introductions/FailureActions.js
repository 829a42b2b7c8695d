import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { canReopenListing } from '../../domain/introductions';
import { useReopenListing } from '../../hooks/introductions';
import { openRoute } from '../../navigation/openRoute';
import { Button } from '../base';
import { DeleteListingSheet } from '../sell/DeleteListingSheet';

export function FailureActions({ introduction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (canReopenListing(introduction)) return <ReopenActions listing={introduction.listing} />;
  const tabName = introduction.role === 'seller' ? 'Sell' : 'Explore';
  return (
    <Button
      label={t(`deals.introduction.leave.${introduction.role}`)}
      onPress={() => openRoute(navigation, tabName)}
    />
  );
}

function ReopenActions({ listing }) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const reopening = useReopenListing();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  function reopenListing() {
    reopening.mutateAsync(listing.id).then(() => {
      toast.showSuccess(t('deals.introduction.reopened'));
      openRoute(navigation, 'Sell');
    }, toast.showError);
  }

  return (
    <>
      <Button
        label={t('deals.introduction.reopen')}
        isLoading={reopening.isPending}
        onPress={reopenListing}
      />
      <Button
        variant="secondary"
        label={t('deals.introduction.deleteListing')}
        onPress={() => setIsDeleteSheetOpen(true)}
      />
      {isDeleteSheetOpen && (
        <DeleteListingSheet
          listing={listing}
          onDeleted={() => openRoute(navigation, 'Sell')}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </>
  );
}
