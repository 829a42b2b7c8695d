import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Handshake from 'lucide-react-native/icons/handshake';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { Button, Notice, PageIntro } from '../../components/base';
import { ReceivedOfferList } from '../../components/dealer/ReceivedOfferList';
import { StepList } from '../../components/dealer/StepList';
import { QueryView } from '../../components/feedback';
import { OwnVehicleRow } from '../../components/listings/OwnVehicleRow';
import { Screen } from '../../components/navigation';
import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { useDealerOptIn, useEnableDealerOffers } from '../../hooks/dealerOffers';
import { formatDate } from '../../i18n/dates';

const STEP_ICONS = { share: EyeOff, compare: Scale, choose: Handshake };

export function DealerOffersScreen({ route }) {
  const { t } = useTranslation();
  const query = useDealerOptIn(route.params.listingId);
  const optIn = query.data;

  if (optIn?.is_enabled) {
    const unavailableReason = optIn.is_eligible ? null : t(getUnavailableReasonKey(optIn));
    return (
      <Screen title={t('dealer.offers.title')} isScrollable={false}>
        <ReceivedOfferList listing={optIn.listing} unavailableReason={unavailableReason} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('dealer.offers.title')}
      onRefresh={query.refetch}
      footer={optIn?.is_eligible && <OptInButton listingId={optIn.listing.id} />}
    >
      <QueryView query={query}>
        {() => (
          <>
            <OwnVehicleRow listing={optIn.listing} />
            {!optIn.is_eligible && <IneligibilityNotice optIn={optIn} />}
            <PageIntro
              title={t('dealer.offers.introTitle')}
              message={t('dealer.offers.introMessage')}
            />
            <StepList translationKey="dealer.offers.steps" icons={STEP_ICONS} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function OptInButton({ listingId }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { notifications } = useDevice();
  const enableOffers = useEnableDealerOffers();

  function announceOptIn() {
    toast.showSuccess(t('dealer.offers.enabled'));
    notifications.register();
  }

  return (
    <Button
      label={t('dealer.offers.enable')}
      isLoading={enableOffers.isPending}
      onPress={() => enableOffers.mutateAsync(listingId).then(announceOptIn, toast.showError)}
    />
  );
}

function IneligibilityNotice({ optIn }) {
  const { t } = useTranslation();
  if (!optIn.is_for_sale || optIn.is_in_showroom) {
    return <Notice message={t(getUnavailableReasonKey(optIn))} />;
  }
  return (
    <Notice
      tone="warning"
      icon={CalendarClock}
      title={t('dealer.offers.waitingTitle', { date: formatDate(optIn.available_at) })}
      message={t('dealer.offers.waitingMessage')}
    />
  );
}

function getUnavailableReasonKey(optIn) {
  return optIn.is_in_showroom ? 'dealer.offers.inShowroom' : 'dealer.offers.notForSale';
}
