import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import upperFirst from 'lodash/upperFirst';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { formatPesosInWords } from '../../domain/amountInWords';
import { createBidSchema, getBidBlocker, listBidSuggestions } from '../../domain/bidding';
import { formatPesos } from '../../domain/money';
import { usePlaceBid } from '../../hooks/ownBids';
import { useSheetForm } from '../../hooks/sheetForm';
import { getErrorText } from '../../i18n/errorText';
import { Button, Caption, Card, Chip, Column, Notice, Row, Text } from '../base';
import { Sheet } from '../feedback';
import { AmountField, RestoredDraftRow } from '../forms';
import { VehicleRow } from '../listings/VehicleRow';

/** Asks for an amount, then for its confirmation. `listing` may change while it is open. */
export function BidSheet({ listing, onPlaced, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { notifications } = useDevice();
  const placeBid = usePlaceBid();
  const isClosedRef = useRef(false);
  const [reviewedAmount, setReviewedAmount] = useState(null);
  const form = useSheetForm({
    draftKey: `bid:${listing.id}`,
    schema: createBidSchema(listing),
    defaultValues: { amount: listBidSuggestions(listing)[1]?.amount ?? listing.min_bid_amount },
  });

  function reviewBid({ amount }) {
    Keyboard.dismiss();
    placeBid.reset();
    setReviewedAmount(amount);
  }

  function finishBid() {
    form.deleteDraft();
    toast.showSuccess(t('explore.bid.placed'));
    notifications.register();
    if (isClosedRef.current) return;
    onClose();
    onPlaced?.();
  }

  function showRefusal(error) {
    if (isClosedRef.current) {
      toast.showError(error);
    } else if (error.errors?.[0].attr === 'amount') {
      setReviewedAmount(null);
      form.showError(error);
    }
  }

  function closeSheet() {
    isClosedRef.current = true;
    onClose();
  }

  function confirmBid() {
    // The promise settles even if the sheet was closed meanwhile; `mutate`'s callbacks would not.
    placeBid
      .mutateAsync({ listingId: listing.id, amount: reviewedAmount })
      .then(finishBid, showRefusal);
  }

  const isReviewing = reviewedAmount !== null;
  const subtitle =
    listing.top_bid_amount > 0
      ? t('explore.bid.topBid', { amount: formatPesos(listing.top_bid_amount) })
      : t('explore.bid.askingPrice', { amount: formatPesos(listing.asking_price) });
  return (
    <Sheet
      title={t(isReviewing ? 'explore.bid.confirmTitle' : 'explore.bid.title')}
      onClose={closeSheet}
    >
      <VehicleRow vehicle={listing} subtitle={subtitle} />
      {isReviewing ? (
        <ConfirmStep
          amount={reviewedAmount}
          mutation={placeBid}
          onConfirm={confirmBid}
          onEdit={() => setReviewedAmount(null)}
        />
      ) : (
        <AmountStep listing={listing} form={form} onReview={form.submitWith(reviewBid)} />
      )}
    </Sheet>
  );
}

function AmountStep({ listing, form, onReview }) {
  const { t } = useTranslation();
  const amount = useWatch({ control: form.control, name: 'amount' });
  const blocker = getBidBlocker(listing);
  if (blocker) {
    return <Notice tone="warning" icon={CircleAlert} message={t(`explore.blockers.${blocker}`)} />;
  }

  return (
    <>
      <RestoredDraftRow form={form} />
      <AmountField
        control={form.control}
        name="amount"
        label={t('explore.bid.amount')}
        hint={t('explore.bid.limits', {
          min: formatPesos(listing.min_bid_amount),
          max: formatPesos(listing.max_bid_amount),
        })}
      />
      <Row gap="sm" justify="center" wrap>
        {listBidSuggestions(listing).map((suggestion) => (
          <Chip
            key={suggestion.name}
            label={t(`explore.bid.suggestions.${suggestion.name}`)}
            isSelected={suggestion.amount === amount}
            onPress={() => form.setValue('amount', suggestion.amount, { shouldValidate: true })}
          />
        ))}
      </Row>
      <Notice icon={EyeOff} message={t('explore.bid.anonymity')} />
      <Button label={t('explore.bid.review')} onPress={onReview} />
    </>
  );
}

function ConfirmStep({ amount, mutation, onConfirm, onEdit }) {
  const { t, i18n } = useTranslation();
  return (
    <>
      <Card gap={null}>
        <Text variant="display" align="center">
          {formatPesos(amount)}
        </Text>
        <Caption align="center">{upperFirst(formatPesosInWords(amount, i18n.language))}</Caption>
      </Card>
      <Text color="secondaryText">{t('explore.bid.confirmMessage')}</Text>
      {mutation.error && (
        <Notice
          role="alert"
          tone="error"
          icon={CircleAlert}
          message={getErrorText(mutation.error)}
        />
      )}
      <Column gap="sm">
        <Button
          label={t('explore.bid.confirm')}
          isLoading={mutation.isPending}
          onPress={onConfirm}
        />
        <Button
          variant="secondary"
          label={t('explore.bid.edit')}
          isDisabled={mutation.isPending}
          onPress={onEdit}
        />
      </Column>
    </>
  );
}
