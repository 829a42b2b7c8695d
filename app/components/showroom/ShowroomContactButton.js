import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext';
import { useRequireMember } from '../../context/SignInContext';
import { useToast } from '../../context/ToastContext';
import { formatPesos } from '../../domain/money';
import { useCreateInquiry } from '../../hooks/inquiries';
import { Button } from '../base';
import { MessageSheet } from '../forms/MessageSheet';
import { VehicleRow } from '../listings/VehicleRow';

/** Replaces Bid on a showroom vehicle. Its message goes to the operator. */
export function ShowroomContactButton({ listing, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { notifications } = useDevice();
  const requireMember = useRequireMember();
  const createInquiry = useCreateInquiry();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function sendInquiry(message) {
    await createInquiry.mutateAsync({ listingId: listing.id, message });
    toast.showSuccess(t('dealer.inquiry.sent'));
    notifications.register();
    navigation.navigate('MyInquiries');
  }

  return (
    <>
      <Button
        label={t('dealer.inquiry.contact')}
        onPress={() => requireMember(() => setIsSheetOpen(true))}
        {...buttonProps}
      />
      {isSheetOpen && (
        <MessageSheet
          title={t('dealer.inquiry.sheetTitle')}
          name="message"
          draftKey={`inquiry:${listing.id}`}
          label={t('dealer.inquiry.message')}
          hint={t('dealer.inquiry.privacy')}
          suggestions={t('dealer.inquiry.suggestions', { returnObjects: true })}
          submitLabel={t('dealer.inquiry.send')}
          onSubmit={sendInquiry}
          onClose={() => setIsSheetOpen(false)}
        >
          <VehicleRow vehicle={listing} subtitle={formatPesos(listing.asking_price)} />
        </MessageSheet>
      )}
    </>
  );
}
