import Clock from 'lucide-react-native/icons/clock';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { useTranslation } from 'react-i18next';

import { formatTimeAgo } from '../../i18n/dates';
import { Caption, Card, Icon, Row, Tag, Text } from '../base';
import { AnswerButton } from './AnswerButton';

export function QuestionCard({ question, canAnswer }) {
  const { t } = useTranslation();
  const isAnswered = question.answered_at !== null;
  const timeAgo = formatTimeAgo(question.answered_at ?? question.created_at);
  return (
    <Card gap="sm">
      <Text variant="bodyMedium">{question.text}</Text>
      {isAnswered && (
        <Row gap="sm" align="flex-start">
          <Icon icon={CornerDownRight} size={18} color="link" />
          <Text color="secondaryText" flex={1}>
            {question.answer}
          </Text>
        </Row>
      )}
      <Row gap="sm" justify="space-between" wrap>
        <Caption>{question.is_own ? t('deals.questions.own', { timeAgo }) : timeAgo}</Caption>
        {canAnswer && <AnswerButton question={question} />}
        {!canAnswer && !isAnswered && (
          <Tag icon={Clock} tone="warning" label={t('deals.questions.unanswered')} />
        )}
      </Row>
    </Card>
  );
}
