import { useIsFocused } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { ApplicationForm } from '../../components/credit/ApplicationForm';
import { EmptyState, QueryView } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { REFERENCE_LOAN } from '../../domain/loan';
import { useApplications, useLenders } from '../../hooks/credit';
import { useStoredValue } from '../../hooks/storedValue';
import { openRoute } from '../../navigation/openRoute';

const DRAFT_KEY = 'credit-application-draft';

export function CreditApplicationFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const lendersQuery = useLenders();
  const draft = useStoredValue(DRAFT_KEY);
  const hasOpenApplication = useApplications().data?.[0]?.status === 'open';
  const openApplications = () => openRoute(navigation, 'Credit', { section: 'applications' });

  // The application just sent must not replace the form while the screen slides away.
  if (hasOpenApplication && isFocused) {
    return (
      <Screen title={t('credit.form.title')}>
        <EmptyState
          icon={Clock}
          title={t('credit.form.openTitle')}
          message={t('credit.form.openMessage')}
          actionLabel={t('credit.form.viewOpen')}
          onAction={openApplications}
        />
      </Screen>
    );
  }
  if (draft.isLoading) return <Screen title={t('credit.form.title')} />;
  if (!lendersQuery.data?.length) {
    return (
      <Screen title={t('credit.form.title')}>
        <QueryView query={lendersQuery}>
          {() => (
            <EmptyState
              icon={Landmark}
              title={t('credit.form.noLendersTitle')}
              message={t('credit.form.noLendersMessage')}
              actionLabel={t('common.goBack')}
              onAction={() => navigation.goBack()}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <ApplicationForm
      lenders={lendersQuery.data}
      defaultValues={buildDefaultValues(route.params, draft.value)}
      onDraftChange={draft.saveValue}
      onSubmitted={openApplications}
    />
  );
}

/** The simulator's figures win over the draft's, and consent always starts unticked. */
function buildDefaultValues(params, draft) {
  const amount = Number(params?.amount) || null;
  const vehiclePrice = Number(params?.vehiclePrice) || null;
  return {
    vehicle_price: null,
    down_payment: null,
    employment: null,
    monthly_income: null,
    monthly_debts: null,
    ...draft,
    ...(vehiclePrice && {
      vehicle_price: vehiclePrice,
      down_payment: Math.max(0, vehiclePrice - amount),
    }),
    amount,
    term_months: Number(params?.termMonths) || REFERENCE_LOAN.termMonths,
    consent: false,
    credit_bureau_consent: false,
  };
}
