import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';

import { buildEmailUrl, buildPhoneUrl } from '../../domain/contactLinks';
import { getApprovedLoan, getDisplayStatus } from '../../domain/credit';
import { formatPhone } from '../../domain/identity';
import { useOpenLink } from '../../hooks/links';
import { Avatar, Button, Card, Column, Row, Tag, Text } from '../base';
import { ChooseApprovalButton } from './ChooseApprovalButton';
import { LoanTerms } from './LoanTerms';
import { MessageBox, ReplyHistory } from './MessageBox';
import { ReplyButton } from './ReplyButton';
import { ResponseStatusTag } from './ResponseStatusTag';

/** One lender's answer. Only the `isFirst` card's action gets the gradient. */
export function LenderResponseCard({ response, isFirst, hasLowestRate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getDisplayStatus(response);
  const actionVariant = isFirst ? 'primary' : 'outlined';
  const isActive = !response.is_withdrawn && status !== 'rejected' && status !== 'sent';

  return (
    <Card role="group" aria-label={response.lender.name} isSelected={response.is_chosen}>
      <Row>
        <Avatar name={response.lender.name} isFirm />
        <Text variant="bodyStrong" flex={1}>
          {response.lender.name}
        </Text>
        <ResponseStatusTag status={status} />
      </Row>
      {response.status === 'approved' && (
        <Column>
          <LoanTerms loan={getApprovedLoan(response)} />
          <Row justify="space-between" wrap gap={null}>
            <Button
              variant="link"
              isCompact
              label={t('credit.viewSchedule')}
              onPress={() => navigation.navigate('PaymentSchedule', getApprovedLoan(response))}
            />
            {hasLowestRate && (
              <Tag tone="success" icon={TrendingDown} label={t('credit.response.lowestRate')} />
            )}
          </Row>
        </Column>
      )}
      <ReplyHistory replies={response.replies} replyTitle={t('credit.response.yourReply')} />
      {Boolean(response.advisor_name || response.message) && (
        <MessageBox
          title={t('credit.response.advisor', {
            name: response.advisor_name ?? response.lender.name,
          })}
          text={response.message}
          footnote={
            isActive && (formatPhone(response.advisor_phone ?? '') || response.advisor_email)
          }
        />
      )}
      {isActive && (
        <Row gap="sm" align="stretch">
          {Boolean(response.advisor_name) && <ContactButton response={response} />}
          {response.can_be_chosen && (
            <ChooseApprovalButton response={response} variant={actionVariant} />
          )}
          {status === 'needsInfo' && <ReplyButton response={response} variant={actionVariant} />}
        </Row>
      )}
    </Card>
  );
}

function ContactButton({ response: { advisor_phone: phone, advisor_email: email } }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Button
      variant="secondary"
      isCompact
      flex={1}
      icon={phone ? Phone : Mail}
      label={t(phone ? 'credit.call' : 'credit.write')}
      onPress={() => openLink(phone ? buildPhoneUrl(phone) : buildEmailUrl(email))}
    />
  );
}
