import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/base';
import { QueryView } from '../../components/feedback';
import { AccountCard } from '../../components/moderation/AccountCard';
import { Screen } from '../../components/navigation';
import { ApplicationActions } from '../../components/partners/ApplicationActions';
import { ApplicationCard } from '../../components/partners/ApplicationCard';
import { usePartnerApplication } from '../../hooks/partners';

export function OperatorPartnerApplicationScreen({ route }) {
  const { t } = useTranslation();
  const query = usePartnerApplication(route.params.applicationId);
  const isPending = query.data?.status === 'pending';

  return (
    <Screen
      title={t('moderation.application.title')}
      onRefresh={query.refetch}
      footer={isPending && <ApplicationActions application={query.data} />}
    >
      <QueryView query={query}>
        {(application) => (
          <>
            <ApplicationCard application={application} />
            {application.status === 'rejected' && (
              <Notice title={t('moderation.reason')} message={application.decision_reason} />
            )}
            <AccountCard
              title={t('moderation.application.applicant')}
              account={application.applicant}
            />
            {isPending && (
              <Notice message={t(`moderation.application.advice.${application.kind}`)} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
