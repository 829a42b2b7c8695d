import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import {
  calculateValidUntil,
  dealerOfferSchema,
  DEFAULT_VALIDITY_DAY_COUNT,
  VALIDITY_DAY_COUNTS,
} from '../../domain/dealerOffers';
import { formatPesos } from '../../domain/money';
import { useSubmitDealerOffer } from '../../hooks/dealerOffers';
import { useSheetForm } from '../../hooks/sheetForm';
import { formatDate } from '../../i18n/dates';
import { Button, Caption, Notice } from '../base';
import { Sheet } from '../feedback';
import { AmountField, ChoiceField, RestoredDraftRow } from '../forms';
import { VehicleRow } from '../listings/VehicleRow';

/** Submits the firm's offer on `listing`, from `initialAmount`, or revises its `openOffer`. */
export function OfferSheet({ listing, openOffer, initialAmount = null, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { notifications } = useDevice();
  const submitOffer = useSubmitDealerOffer();
  const { control, ...form } = useSheetForm({
    draftKey: `dealer-offer:${listing.id}`,
    schema: dealerOfferSchema,
    defaultValues: {
      amount: openOffer?.amount ?? initialAmount,
      dayCount: DEFAULT_VALIDITY_DAY_COUNT,
    },
  });
  const [amount, dayCount] = useWatch({ control, name: ['amount', 'dayCount'] });
  const validUntil = calculateValidUntil(dayCount);

  const sendOffer = form.submitWith(async () => {
    await submitOffer.mutateAsync({ listingId: listing.id, amount, validUntil });
    form.deleteDraft();
    toast.showSuccess(t('dealer.tab.sent'));
    notifications.register();
    onClose();
  });

  return (
    <Sheet title={t(openOffer ? 'dealer.tab.revise' : 'dealer.tab.firmOffer')} onClose={onClose}>
      <VehicleRow
        vehicle={listing}
        subtitle={`${t('dealer.tab.askingPrice')}: ${formatPesos(listing.asking_price)}`}
      >
        {listing.guide_price > 0 && (
          <Caption>{`${t('dealer.tab.guidePrice')}: ${formatPesos(listing.guide_price)}`}</Caption>
        )}
      </VehicleRow>
      <RestoredDraftRow form={form} />
      <AmountField
        control={control}
        name="amount"
        label={t('dealer.tab.amount')}
        hint={openOffer && t('dealer.tab.replacesOffer')}
      />
      {amount > listing.asking_price && (
        <Notice tone="warning" icon={TriangleAlert} message={t('dealer.tab.aboveAskingPrice')} />
      )}
      <ChoiceField
        control={control}
        name="dayCount"
        label={t('dealer.tab.validity')}
        hint={t('dealer.validUntil', { date: formatDate(validUntil) })}
        options={VALIDITY_DAY_COUNTS.map((count) => ({
          value: count,
          label: String(count),
        }))}
      />
      <Button label={t('dealer.tab.send')} isLoading={form.isSubmitting} onPress={sendOffer} />
    </Sheet>
  );
}
