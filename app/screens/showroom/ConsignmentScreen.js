import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, PageIntro } from '../../components/base';
import { OwnVehicleRow } from '../../components/dealer/OwnVehicleRow';
import { ConfirmSheet, QueryView } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { ConsignmentIntro, ConsignmentSteps } from '../../components/showroom/ConsignmentSteps';
import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { formatPesos } from '../../domain/money';
import {
  useCancelConsignment,
  useConsignmentOverview,
  useRequestConsignment,
} from '../../hooks/consignments';

// A rejected or cancelled request has no step: the seller starts again.
const STEP_INDEX_BY_STATUS = { requested: 0, approved: 1, sold: 3 };

export function ConsignmentScreen({ route }) {
  const { t } = useTranslation();
  const query = useConsignmentOverview(route.params.listingId);
  const overview = query.data;
  const hasProgress = overview?.consignment?.status in STEP_INDEX_BY_STATUS;
  return (
    <Screen
      title={t('dealer.consignment.title')}
      onRefresh={query.refetch}
      footer={overview?.is_for_sale && !hasProgress && <RequestButton listing={overview.listing} />}
    >
      <QueryView query={query}>
        {() => (
          <>
            <OwnVehicleRow listing={overview.listing} />
            {hasProgress ? <Progress overview={overview} /> : <Invitation overview={overview} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Invitation({ overview: { consignment, is_for_sale: isForSale } }) {
  const { t } = useTranslation();
  return (
    <>
      {!isForSale && <Notice tone="warning" message={t('errors.consignment_unavailable')} />}
      {Boolean(consignment?.operator_note) && (
        <Notice
          tone="warning"
          title={t(
            `dealer.consignment.${consignment.status === 'rejected' ? 'rejected' : 'removed'}`,
          )}
          message={consignment.operator_note}
        />
      )}
      <ConsignmentIntro />
    </>
  );
}

function Progress({ overview: { consignment, listing } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = consignment;
  return (
    <>
      <PageIntro
        title={t(`dealer.consignment.${status}.title`)}
        message={t(`dealer.consignment.${status}.message`, {
          price: consignment.sale_price && formatPesos(consignment.sale_price),
        })}
      />
      {status === 'approved' && listing.status === 'paused' && (
        <Notice tone="warning" icon={CirclePause} message={t('dealer.consignment.paused')} />
      )}
      <ConsignmentSteps currentIndex={STEP_INDEX_BY_STATUS[status]} />
      {status === 'approved' && (
        <Button
          variant="secondary"
          label={t('dealer.consignment.viewShowroom')}
          onPress={() => navigation.navigate('Showroom')}
        />
      )}
      {status === 'sold' ? (
        <Button
          label={t('dealer.consignment.generateDocuments')}
          onPress={() => navigation.navigate('DocumentForm')}
        />
      ) : (
        <CancelButton consignmentId={consignment.id} />
      )}
    </>
  );
}

function RequestButton({ listing }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { notifications } = useDevice();
  const requestConsignment = useRequestConsignment();
  const [isConfirming, setIsConfirming] = useState(false);

  async function sendRequest() {
    await requestConsignment.mutateAsync(listing.id);
    toast.showSuccess(t('dealer.consignment.requestSent'));
    notifications.register();
  }

  return (
    <>
      <Button label={t('dealer.consignment.request')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('dealer.consignment.requestTitle')}
          message={t('dealer.consignment.requestMessage')}
          confirmLabel={t('dealer.consignment.requestConfirm')}
          onConfirm={sendRequest}
          onClose={() => setIsConfirming(false)}
        >
          <Notice tone="warning" message={t('dealer.consignment.consequence')} />
        </ConfirmSheet>
      )}
    </>
  );
}

function CancelButton({ consignmentId }) {
  const { t } = useTranslation();
  const toast = useToast();
  const cancelConsignment = useCancelConsignment();
  const [isConfirming, setIsConfirming] = useState(false);

  async function sendCancellation() {
    await cancelConsignment.mutateAsync(consignmentId);
    toast.showSuccess(t('dealer.consignment.cancelled'));
  }

  return (
    <>
      <Button
        variant="link"
        label={t('dealer.consignment.cancel')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('dealer.consignment.cancelTitle')}
          message={t('dealer.consignment.cancelMessage')}
          confirmLabel={t('dealer.consignment.cancelConfirm')}
          onConfirm={sendCancellation}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
