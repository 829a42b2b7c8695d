import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { buildEmailUrl, buildPhoneUrl } from '../../domain/contactLinks';
import { getApprovedLoan, getDisplayStatus, isDecision } from '../../domain/credit';
import { formatPhone } from '../../domain/identity';
import { formatPesos } from '../../domain/money';
import { useOpenLink } from '../../hooks/links';
import { formatDate, formatTimeAgo } from '../../i18n/dates';
import {
  Avatar,
  Caption,
  Card,
  Column,
  DetailRow,
  Divider,
  Heading,
  IconButton,
  Notice,
  Row,
  SectionHeader,
} from '../base';
import { DebtRatio } from '../credit/DebtRatio';
import { LoanTerms } from '../credit/LoanTerms';
import { MessageBox, ReplyHistory } from '../credit/MessageBox';
import { ResponseStatusTag } from '../credit/ResponseStatusTag';

/** All that an advisor reads: contact, finances, and the lender's answer so far. */
export function ApplicationSummary({ response }) {
  const { t } = useTranslation();
  const { application } = response;
  const wasLost = application.status === 'chosen' && !response.is_chosen;
  return (
    <>
      {response.is_chosen && (
        <Notice tone="success" icon={CircleCheck} message={t('credit.review.chosen')} />
      )}
      {wasLost && <Notice message={t('credit.review.lost')} />}
      {application.status === 'expired' && <Notice message={t('credit.review.expired')} />}
      <ApplicantCard application={application} />
      <FinancesCard response={response} />
      {response.status !== 'sent' && <AnswerCard response={response} />}
    </>
  );
}

function ApplicantCard({ application }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { phone, email } = application;
  return (
    <Card>
      <Row>
        <Avatar name={application.full_name} />
        <Column flex={1}>
          <Heading variant="subheading">{application.full_name}</Heading>
          <Caption selectable>
            {application.id_type} {application.id_number} · {application.city.name}
          </Caption>
        </Column>
      </Row>
      <Divider />
      <Row gap="sm">
        <Column flex={1}>
          {[formatPhone(phone), email].filter(Boolean).map((contact) => (
            <Caption key={contact} color="text" selectable>
              {contact}
            </Caption>
          ))}
        </Column>
        {Boolean(phone) && (
          <IconButton
            variant="filled"
            icon={Phone}
            label={t('credit.call')}
            onPress={() => openLink(buildPhoneUrl(phone))}
          />
        )}
        {Boolean(email) && (
          <IconButton
            variant="filled"
            icon={Mail}
            label={t('credit.write')}
            onPress={() => openLink(buildEmailUrl(email))}
          />
        )}
      </Row>
    </Card>
  );
}

function FinancesCard({ response }) {
  const { t } = useTranslation();
  const { application } = response;
  const details = {
    vehiclePrice: formatPesos(application.vehicle_price),
    downPayment: formatPesos(application.down_payment),
    employment: t(`credit.employmentTypes.${application.employment}`),
    monthlyIncome: formatPesos(application.monthly_income),
    monthlyDebts: formatPesos(application.monthly_debts),
    creditBureauConsent: t(application.credit_bureau_consent ? 'common.yes' : 'common.no'),
  };
  return (
    <Card>
      <SectionHeader
        title={t('credit.amountOverTerm', {
          amount: formatPesos(application.amount),
          termMonths: application.term_months,
        })}
        subtitle={t('credit.review.declaredOn', { date: formatDate(application.consent_at) })}
      />
      <Column gap="sm">
        {Object.entries(details).map(([name, value]) => (
          <DetailRow key={name} label={t(`credit.${name}`)} value={value} />
        ))}
      </Column>
      <Divider />
      <DebtRatio finances={application} />
    </Card>
  );
}

function AnswerCard({ response }) {
  const { t } = useTranslation();
  const advisorName = response.advisor?.full_name;
  return (
    <Card>
      <SectionHeader
        title={t(isDecision(response.status) ? 'credit.review.decision' : 'credit.review.progress')}
        subtitle={[advisorName, formatTimeAgo(response.updated_at)].filter(Boolean).join(' · ')}
        trailing={<ResponseStatusTag status={getDisplayStatus(response)} isForAdvisor />}
      />
      {response.status === 'approved' && <LoanTerms loan={getApprovedLoan(response)} />}
      <ReplyHistory replies={response.replies} replyTitle={t('credit.review.applicantReply')} />
      {Boolean(response.message) && (
        <MessageBox title={t('credit.review.sentMessage')} text={response.message} />
      )}
    </Card>
  );
}
