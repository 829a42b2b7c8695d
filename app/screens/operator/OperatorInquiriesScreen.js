import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../components/base';
import { EmptyState, PagedList } from '../../components/feedback';
import { MessageSheet } from '../../components/forms/MessageSheet';
import { Screen } from '../../components/navigation';
import { SectionChips } from '../../components/navigation/SectionChips';
import { InquiryCard } from '../../components/showroom/InquiryCard';
import { useToast } from '../../context/ToastContext';
import { useAnswerInquiry, useOperatorInquiries } from '../../hooks/inquiries';

export function OperatorInquiriesScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const [section, setSection] = useState('unanswered');
  const [selectedInquiry, setSelectedInquiry] = useState(null);
  const isAnswered = section === 'answered';
  const query = useOperatorInquiries({ isAnswered });
  const answerInquiry = useAnswerInquiry();

  async function sendAnswer(answer) {
    await answerInquiry.mutateAsync({ inquiryId: selectedInquiry.id, answer });
    toast.showSuccess(t('dealer.operator.answerSent'));
  }

  return (
    <Screen title={t('dealer.operator.inquiriesTitle')} isScrollable={false}>
      <PagedList
        query={query}
        header={
          <SectionChips
            labels={{
              unanswered: t('dealer.operator.unanswered'),
              answered: t('dealer.operator.answered'),
            }}
            section={section}
            onSelect={setSection}
          />
        }
        renderItem={({ item, index }) => (
          <InquiryCard inquiry={item}>
            <Button
              isCompact
              variant={index === 0 ? 'primary' : 'secondary'}
              label={t('dealer.operator.answer')}
              onPress={() => setSelectedInquiry(item)}
            />
          </InquiryCard>
        )}
        empty={
          <EmptyState
            icon={MessagesSquare}
            title={t(`dealer.operator.${isAnswered ? 'noHistoryTitle' : 'noRequestsTitle'}`)}
            message={t(`dealer.operator.${isAnswered ? 'noAnswersMessage' : 'noInquiriesMessage'}`)}
          />
        }
      />
      {selectedInquiry && (
        <MessageSheet
          title={t('dealer.operator.answer')}
          name="answer"
          draftKey={`inquiry-answer:${selectedInquiry.id}`}
          label={t('dealer.operator.answerLabel')}
          hint={t('dealer.operator.answerHint')}
          submitLabel={t('dealer.operator.sendAnswer')}
          onSubmit={sendAnswer}
          onClose={() => setSelectedInquiry(null)}
        >
          <Notice
            icon={MessagesSquare}
            title={selectedInquiry.listing.title}
            message={selectedInquiry.message}
          />
        </MessageSheet>
      )}
    </Screen>
  );
}
