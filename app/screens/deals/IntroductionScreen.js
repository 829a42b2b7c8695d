import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/base';
import { CacheAge, QueryView } from '../../components/feedback';
import { ClosingChecklist } from '../../components/introductions/ClosingChecklist';
import { ContactPrompt } from '../../components/introductions/ContactPrompt';
import { FailureActions } from '../../components/introductions/FailureActions';
import { FailureDetails } from '../../components/introductions/FailureDetails';
import { IdNumberSharing } from '../../components/introductions/IdNumberSharing';
import { IntroductionHero } from '../../components/introductions/IntroductionHero';
import { IntroductionSkeleton } from '../../components/introductions/IntroductionSkeleton';
import { OutcomeActions } from '../../components/introductions/OutcomeActions';
import { PartiesCard } from '../../components/introductions/PartiesCard';
import { Screen } from '../../components/navigation';
import { isIntroductionOpen } from '../../domain/introductions';
import { useIntroduction } from '../../hooks/introductions';

export function IntroductionScreen({ route }) {
  const { t } = useTranslation();
  const query = useIntroduction(route.params.introductionId);
  const isOperator = query.data?.role === 'operator';
  const hasFooter = query.data !== undefined && !isOperator;

  return (
    <Screen
      title={t(isOperator ? 'deals.introduction.operatorTitle' : 'deals.introduction.title')}
      gap="md"
      offlineMessage={query.data && t('deals.introduction.offline')}
      onRefresh={query.refetch}
      footer={hasFooter && <MainAction introduction={query.data} />}
    >
      <CacheAge query={query} />
      <QueryView query={query} skeleton={<IntroductionSkeleton />}>
        {(introduction) => <IntroductionContent introduction={introduction} />}
      </QueryView>
    </Screen>
  );
}

function IntroductionContent({ introduction }) {
  return (
    <>
      <IntroductionHero introduction={introduction} />
      {introduction.status === 'failed' ? (
        <FailureDetails introduction={introduction} />
      ) : (
        <>
          <PartiesCard introduction={introduction} />
          {introduction.status === 'pending' && <ContactPrompt introduction={introduction} />}
          <ClosingChecklist introduction={introduction} />
          {introduction.role !== 'operator' && <IdNumberSharing introduction={introduction} />}
          {isIntroductionOpen(introduction) && <OutcomeActions introduction={introduction} />}
        </>
      )}
    </>
  );
}

function MainAction({ introduction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (introduction.status === 'failed') return <FailureActions introduction={introduction} />;
  return (
    <Button
      icon={FileText}
      label={t('deals.introduction.generateDocuments')}
      onPress={() => navigation.navigate('DocumentForm', { introductionId: introduction.id })}
    />
  );
}
