import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';

import { useHasLargeText } from '../../design-system/largeText';
import { buildEmailUrl, buildPhoneUrl } from '../../domain/contactLinks';
import { getApprovedLoan, getDisplayStatus } from '../../domain/credit';
import { formatPhone } from '../../domain/identity';
import { useOpenLink } from '../../hooks/links';
import { Avatar, Button, ButtonRow, Card, Column, Row, Tag, Text } from '../base';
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
      <LenderHeading name={response.lender.name} status={status} />
      {response.status === 'approved' && (
        <Column>
          <LoanTerms loan={getApprovedLoan(response)} />
          <Row justify="space-between" wrap gap="xs">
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
        <ButtonRow>
          {Boolean(response.advisor_name) && <ContactButton response={response} />}
          {response.can_be_chosen && (
            <ChooseApprovalButton response={response} variant={actionVariant} />
          )}
          {status === 'needsInfo' && <ReplyButton response={response} variant={actionVariant} />}
        </ButtonRow>
      )}
    </Card>
  );
}

function LenderHeading({ name, status }) {
  const hasLargeText = useHasLargeText();
  return (
    <Row>
      <Avatar name={name} isFirm />
      <Column flex={1} gap="xs" align="flex-start">
        <Text variant="bodyStrong">{name}</Text>
        {hasLargeText && <ResponseStatusTag status={status} />}
      </Column>
      {!hasLargeText && <ResponseStatusTag status={status} />}
    </Row>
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
