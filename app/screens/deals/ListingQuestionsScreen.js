import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, QueryView } from '../../components/feedback';
import { VehicleRow } from '../../components/listings/VehicleRow';
import { Screen } from '../../components/navigation';
import { AskQuestionButton } from '../../components/questions/AskQuestionButton';
import { QuestionCard } from '../../components/questions/QuestionCard';
import { canAnswerQuestions, canAskQuestion } from '../../domain/questions';
import { useListingDetail } from '../../hooks/explore';
import { useQuestions } from '../../hooks/questions';

export function ListingQuestionsScreen({ route }) {
  const { t } = useTranslation();
  const { listingId } = route.params;
  const listingQuery = useListingDetail(listingId);
  const questionsQuery = useQuestions(listingId);
  const listing = listingQuery.data;

  if (!listing) {
    return (
      <Screen title={t('deals.questions.title')}>
        <QueryView query={listingQuery} />
      </Screen>
    );
  }

  const canAsk = canAskQuestion(listing);
  const canAnswer = canAnswerQuestions(listing);
  const audience = listing.is_owner ? 'seller' : 'buyer';
  return (
    <Screen
      title={t('deals.questions.title')}
      isScrollable={false}
      footer={canAsk && <AskQuestionButton listingId={listingId} />}
    >
      <PagedList
        query={questionsQuery}
        header={<VehicleRow vehicle={listing} subtitle={t(`deals.questions.${audience}Note`)} />}
        renderItem={({ item }) => <QuestionCard question={item} canAnswer={canAnswer} />}
        empty={
          <EmptyState
            icon={MessageCircleQuestionMark}
            title={t('deals.questions.emptyTitle')}
            message={t(`deals.questions.${canAsk || canAnswer ? audience : 'closed'}EmptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
