import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../feedback';
import { Screen } from '../navigation';

/** Replaces the form of a report or a plate claim once it is sent. */
export function ReportReceipt({ screenTitle, title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={screenTitle}>
      <EmptyState
        icon={ShieldCheck}
        tone="success"
        title={title}
        message={message}
        actionLabel={t('moderation.report.done')}
        onAction={() => navigation.goBack()}
      />
    </Screen>
  );
}
