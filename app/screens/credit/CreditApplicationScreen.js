import { useTranslation } from 'react-i18next';

import { ApplicationDetail } from '../../components/credit/ApplicationDetail';
import { QueryView } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { useApplication } from '../../hooks/credit';

export function CreditApplicationScreen({ route }) {
  const { t } = useTranslation();
  const query = useApplication(route.params.applicationId);
  return (
    <Screen title={t('credit.form.title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(application) => <ApplicationDetail application={application} />}
      </QueryView>
    </Screen>
  );
}
