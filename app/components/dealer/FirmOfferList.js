import Gavel from 'lucide-react-native/icons/gavel';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { formatPesos } from '../../domain/money';
import { useFirmOffers, useOpenListings, useWithdrawDealerOffer } from '../../hooks/dealerOffers';
import { formatTimeAgo } from '../../i18n/dates';
import { Button, ButtonRow, Caption, Card, Column, Divider, Row, Text } from '../base';
import { ConfirmSheet, EmptyState, PagedList } from '../feedback';
import { IntroductionButton } from '../introductions/IntroductionButton';
import { VehicleLink } from '../listings/VehicleLink';
import { VehicleRow } from '../listings/VehicleRow';
import { OfferSheet } from './OfferSheet';
import { OfferStatus } from './OfferStatus';

/** The firm's offers that have `status`. */
export function FirmOfferList({ status, onViewVehicles }) {
  const { t } = useTranslation();
  const toast = useToast();
  const query = useFirmOffers(status);
  const expiredOffers = status === 'expired' ? (query.data ?? []) : [];
  const { openListings, refetch: refetchOpenListings } = useOpenListings(
    expiredOffers.map(({ listing }) => listing.id),
  );
  const withdrawOffer = useWithdrawDealerOffer();
  const [offerToRevise, setOfferToRevise] = useState(null);
  const [offerToWithdraw, setOfferToWithdraw] = useState(null);

  // Only a listing's latest offer is repeated, and not while the firm has an open one on it.
  function canRepeatOffer({ id, listing }) {
    const latestOffer = expiredOffers.find((offer) => offer.listing.id === listing.id);
    return openListings[listing.id]?.firm_offer === null && latestOffer.id === id;
  }

  async function confirmWithdrawal() {
    await withdrawOffer.mutateAsync(offerToWithdraw.id);
    toast.showSuccess(t('dealer.tab.withdrawn'));
  }

  return (
    <>
      <PagedList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), refetchOpenListings()]) }}
        renderItem={({ item: offer }) => (
          <FirmOfferCard
            offer={offer}
            canRepeat={canRepeatOffer(offer)}
            onRevise={() => setOfferToRevise(offer)}
            onWithdraw={() => setOfferToWithdraw(offer)}
          />
        )}
        empty={
          <EmptyState
            icon={Gavel}
            title={t(`dealer.tab.empty.${status}.title`)}
            message={t(`dealer.tab.empty.${status}.message`)}
            actionLabel={t('dealer.tab.viewVehicles')}
            onAction={onViewVehicles}
          />
        }
      />
      {offerToRevise && (
        <OfferSheet
          listing={offerToRevise.listing}
          openOffer={offerToRevise.status === 'open' ? offerToRevise : null}
          initialAmount={offerToRevise.amount}
          onClose={() => setOfferToRevise(null)}
        />
      )}
      {offerToWithdraw && (
        <ConfirmSheet
          isDestructive
          title={t('dealer.tab.withdrawTitle')}
          message={t('dealer.tab.withdrawMessage')}
          confirmLabel={t('dealer.tab.withdrawConfirm')}
          onConfirm={confirmWithdrawal}
          onClose={() => setOfferToWithdraw(null)}
        >
          <VehicleRow
            vehicle={offerToWithdraw.listing}
            subtitle={formatPesos(offerToWithdraw.amount)}
          />
        </ConfirmSheet>
      )}
    </>
  );
}

function FirmOfferCard({ offer, canRepeat, onRevise, onWithdraw }) {
  const { t } = useTranslation();
  return (
    <Card testID="card">
      <VehicleLink listing={offer.listing} />
      <Divider />
      <Column>
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="subheading">{formatPesos(offer.amount)}</Text>
          <OfferStatus offer={offer} />
        </Row>
        <Caption>
          {[offer.author_name, formatTimeAgo(offer.created_at)].filter(Boolean).join(' · ')}
        </Caption>
      </Column>
      {offer.status === 'open' && (
        <ButtonRow>
          <Button
            isCompact
            variant="secondary"
            label={t('dealer.tab.withdraw')}
            onPress={onWithdraw}
          />
          <Button
            isCompact
            flex={1}
            variant="secondary"
            label={t('dealer.tab.revise')}
            onPress={onRevise}
          />
        </ButtonRow>
      )}
      {canRepeat && (
        <Button
          isCompact
          variant="outlined"
          icon={RotateCw}
          label={t('dealer.tab.repeat')}
          onPress={onRevise}
        />
      )}
      {offer.introduction_id && <IntroductionButton introductionId={offer.introduction_id} />}
      {offer.status === 'chosen' && !offer.introduction_id && (
        <Caption>{t('dealer.tab.handledByAuthor')}</Caption>
      )}
    </Card>
  );
}
