import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { ApplicationReview } from '../../components/advisor/ApplicationReview';
import { ApplicationSummary } from '../../components/advisor/ApplicationSummary';
import { EmptyState, QueryView } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { isDecision } from '../../domain/credit';
import { useAdvisorResponse } from '../../hooks/credit';

export function AdvisorApplicationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useAdvisorResponse(route.params.responseId);

  // Checked before `data`, which outlives a refetch that is refused after a cancellation.
  if ([403, 404].includes(query.error?.status)) {
    return (
      <Screen title={t('credit.review.title')}>
        <EmptyState
          icon={ShieldAlert}
          title={t('credit.review.goneTitle')}
          message={t('credit.review.goneMessage')}
          actionLabel={t('common.goBack')}
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }
  if (query.data && !isDecision(query.data.status)) {
    return <ApplicationReview response={query.data} onRefresh={query.refetch} />;
  }
  return (
    <Screen title={t('credit.review.title')} gap="md" onRefresh={query.refetch}>
      <QueryView query={query}>
        {(response) => <ApplicationSummary response={response} />}
      </QueryView>
    </Screen>
  );
}
