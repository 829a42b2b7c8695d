import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { findLowestRate, sortResponses } from '../../domain/credit';
import { formatPesos } from '../../domain/money';
import { useCancelApplication } from '../../hooks/credit';
import { formatDate } from '../../i18n/dates';
import { Button, Caption, Column, Heading, Notice } from '../base';
import { ConfirmSheet } from '../feedback';
import { LenderResponseCard } from './LenderResponseCard';

export function ApplicationHeading({ application, variant = 'subheading' }) {
  const { t } = useTranslation();
  return (
    <Column>
      <Heading variant={variant}>
        {t('credit.amountOverTerm', {
          amount: formatPesos(application.amount),
          termMonths: application.term_months,
        })}
      </Heading>
      <Caption>
        {t('credit.applications.sentTo', {
          count: application.responses.length,
          date: formatDate(application.created_at),
        })}
      </Caption>
    </Column>
  );
}

/** One application with a card per lender. */
export function ApplicationDetail({ application }) {
  const { t } = useTranslation();
  const { status, responses } = application;
  const lowestRate = findLowestRate(responses);

  return (
    <Column gap="md">
      <ApplicationHeading application={application} />
      {status !== 'open' && (
        <Notice
          tone={status === 'chosen' ? 'success' : 'neutral'}
          message={t(`credit.applications.notices.${status}`)}
        />
      )}
      {sortResponses(responses).map((response, index) => (
        <LenderResponseCard
          key={response.id}
          response={response}
          isFirst={index === 0}
          hasLowestRate={response.can_be_chosen && response.approved_monthly_rate === lowestRate}
        />
      ))}
      {status !== 'cancelled' && (
        <>
          <Notice icon={ShieldAlert} message={t('credit.applications.fraudWarning')} />
          <CancelButton application={application} />
        </>
      )}
    </Column>
  );
}

function CancelButton({ application }) {
  const { t } = useTranslation();
  const toast = useToast();
  const cancelApplication = useCancelApplication();
  const [isConfirming, setIsConfirming] = useState(false);
  const isUndecided = ['open', 'answered'].includes(application.status);
  const label = t(isUndecided ? 'credit.cancel.action' : 'credit.cancel.revokeAction');

  async function confirmCancellation() {
    await cancelApplication.mutateAsync(application.id);
    toast.showSuccess(t('credit.cancel.done'));
  }

  return (
    <>
      <Button variant="link" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('credit.cancel.title')}
          message={t('credit.cancel.message')}
          confirmLabel={label}
          isDestructive
          onConfirm={confirmCancellation}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
