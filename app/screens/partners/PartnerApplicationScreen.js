import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { Notice, PageIntro } from '../../components/base';
import { QueryView } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { ApplicationCard } from '../../components/partners/ApplicationCard';
import { PartnerApplicationForm } from '../../components/partners/PartnerApplicationForm';
import { StaffStatus } from '../../components/partners/StaffStatus';
import { useSession } from '../../context/SessionContext';
import { useOwnPartnerApplication } from '../../hooks/partners';
import { openRoute } from '../../navigation/openRoute';

export function PartnerApplicationScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const query = useOwnPartnerApplication();
  const application = query.data?.application;

  if (user.partner || user.role === 'operator') {
    return (
      <Screen title={t('moderation.apply.screenTitle')}>
        <StaffStatus user={user} onOpenTab={(name) => openRoute(navigation, name)} />
      </Screen>
    );
  }
  if (query.data && application?.status !== 'pending') {
    const rejectedApplication = application?.status === 'rejected' ? application : null;
    return <PartnerApplicationForm user={user} rejectedApplication={rejectedApplication} />;
  }
  return (
    <Screen title={t('moderation.apply.screenTitle')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {() => (
          <>
            <PageIntro
              title={t('moderation.apply.pendingTitle')}
              message={t('moderation.apply.pendingMessage')}
            />
            <ApplicationCard application={application} />
            <Notice icon={BellRing} message={t('moderation.apply.pendingNotice')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
