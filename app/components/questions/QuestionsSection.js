import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { canAnswerQuestions, canAskQuestion } from '../../domain/questions';
import { useQuestions } from '../../hooks/questions';
import { Button, Caption, Column, Row, SectionHeader } from '../base';
import { CardListSkeleton } from '../feedback';
import { AskQuestionButton } from './AskQuestionButton';
import { QuestionCard } from './QuestionCard';

const PREVIEW_QUESTION_COUNT = 3;

/** The newest questions of a listing, for its detail screen. */
export function QuestionsSection({ listing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useQuestions(listing.id);
  const questions = query.data ?? [];
  const canAsk = canAskQuestion(listing);
  const canAnswer = canAnswerQuestions(listing);
  if (questions.length === 0 && !canAsk && !canAnswer) return null;

  return (
    <Column gap="md">
      <SectionHeader
        title={t('deals.questions.title')}
        subtitle={t(listing.is_owner ? 'deals.questions.sellerNote' : 'deals.questions.buyerNote')}
      />
      {query.isPending && <CardListSkeleton cardCount={1} />}
      {query.isLoadingError && (
        <Row>
          <Caption flex={1}>{t('deals.questions.loadFailed')}</Caption>
          <Button
            variant="link"
            isCompact
            label={t('common.retry')}
            onPress={() => query.refetch()}
          />
        </Row>
      )}
      {query.data?.length === 0 && canAnswer && (
        <Caption>{t('deals.questions.emptyTitle')}</Caption>
      )}
      {questions.slice(0, PREVIEW_QUESTION_COUNT).map((question) => (
        <QuestionCard key={question.id} question={question} canAnswer={canAnswer} />
      ))}
      {questions.length > PREVIEW_QUESTION_COUNT && (
        <Button
          variant="link"
          label={t('deals.questions.seeAll')}
          onPress={() => navigation.navigate('ListingQuestions', { listingId: listing.id })}
        />
      )}
      {canAsk && <AskQuestionButton listingId={listing.id} variant="outlined" />}
    </Column>
  );
}
