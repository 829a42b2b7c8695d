import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { Button, Notice, PageIntro } from '../../components/base';
import { QueryView } from '../../components/feedback';
import { OwnVehicleRow } from '../../components/listings/OwnVehicleRow';
import { VehicleRow } from '../../components/listings/VehicleRow';
import { Screen } from '../../components/navigation';
import { CancelConsignmentButton } from '../../components/showroom/CancelConsignmentButton';
import { ConsignmentIntro } from '../../components/showroom/ConsignmentIntro';
import { ConsignmentSteps } from '../../components/showroom/ConsignmentSteps';
import { RequestConsignmentButton } from '../../components/showroom/RequestConsignmentButton';
import { formatPesos } from '../../domain/money';
import { useConsignmentOverview } from '../../hooks/consignments';

// A rejected or cancelled request has no step: the seller starts again.
const STEP_INDEX_BY_STATUS = { requested: 0, approved: 1, sold: 3 };

export function ConsignmentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useConsignmentOverview(route.params.listingId);
  const overview = query.data;
  const hasProgress = overview?.consignment?.status in STEP_INDEX_BY_STATUS;
  const isSold = overview?.consignment?.status === 'sold';

  function renderFooter() {
    if (isSold) {
      return (
        <Button
          icon={FileText}
          label={t('dealer.consignment.generateDocuments')}
          onPress={() => navigation.navigate('DocumentForm', { listingId: overview.listing.id })}
        />
      );
    }
    return (
      overview?.is_for_sale &&
      !hasProgress && <RequestConsignmentButton listing={overview.listing} />
    );
  }

  return (
    <Screen title={t('dealer.consignment.title')} onRefresh={query.refetch} footer={renderFooter()}>
      <QueryView query={query}>
        {() => (
          <>
            {isSold ? (
              <VehicleRow vehicle={overview.listing} />
            ) : (
              <OwnVehicleRow listing={overview.listing} />
            )}
            {hasProgress ? <Progress overview={overview} /> : <RequestIntro overview={overview} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function RequestIntro({ overview: { consignment, is_for_sale: isForSale } }) {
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
      {status !== 'sold' && <CancelConsignmentButton consignmentId={consignment.id} />}
    </>
  );
}
