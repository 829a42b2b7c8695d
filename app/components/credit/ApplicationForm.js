import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { applicationSchema, EMPLOYMENT_TYPES, financesSchema } from '../../domain/credit';
import { formatPesos } from '../../domain/money';
import { useSubmitApplication } from '../../hooks/credit';
import { useDraftAutosave, useValidatedForm } from '../../hooks/forms';
import { PrivacyPolicyLink } from '../account/PrivacyPolicyLink';
import { Button, Card, Column, PageIntro, SectionHeader } from '../base';
import { CheckboxField, ChoiceField, MoneyField, NumberField } from '../forms';
import { Screen } from '../navigation';
import { DebtRatio } from './DebtRatio';

export function ApplicationForm({ lenders, defaultValues, onDraftChange, onSubmitted }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { notifications } = useDevice();
  const submitApplication = useSubmitApplication();
  const form = useValidatedForm({ schema: applicationSchema, defaultValues });
  const { control, setValue } = form;
  const cancelDraftSave = useDraftAutosave(form, onDraftChange);
  const lenderNames = lenders.map((lender) => lender.name).join(', ');

  // Consent covers the lenders that it named, so a changed list asks for it again.
  useEffect(() => {
    setValue('consent', false);
    setValue('credit_bureau_consent', false);
  }, [lenderNames, setValue]);

  const sendApplication = form.submitWith(async (application) => {
    const { responses } = await submitApplication.mutateAsync({ application, lenders });
    cancelDraftSave();
    onDraftChange(null);
    toast.showSuccess(t('credit.form.sent', { count: responses.length }));
    notifications.register();
    onSubmitted();
  });

  return (
    <Screen
      title={t('credit.form.title')}
      footer={
        <Button
          label={t('credit.form.send', { count: lenders.length })}
          isLoading={form.isSubmitting}
          onPress={sendApplication}
        />
      }
    >
      <PageIntro title={t('credit.form.introTitle')} message={t('credit.form.introMessage')} />
      <LoanFields form={form} />
      <FinanceFields control={control} />
      <Card>
        <SectionHeader title={t('credit.form.consentTitle')} />
        <CheckboxField
          control={control}
          name="consent"
          label={t('credit.form.consent', { lenders: lenderNames })}
        />
        <CheckboxField
          control={control}
          name="credit_bureau_consent"
          label={t('credit.form.creditBureauConsent')}
        />
        <PrivacyPolicyLink />
      </Card>
    </Screen>
  );
}

function LoanFields({ form: { control, setValue } }) {
  const { t } = useTranslation();
  const { vehicle_price: price, down_payment: downPayment, amount } = useWatch({ control });
  const remainder = price - downPayment;
  const canSuggestAmount =
    remainder !== amount && financesSchema.shape.amount.safeParse(remainder).success;

  return (
    <Card gap="lg">
      <SectionHeader title={t('credit.form.loanTitle')} />
      <MoneyField control={control} name="vehicle_price" label={t('credit.vehiclePrice')} />
      <MoneyField
        control={control}
        name="down_payment"
        label={t('credit.downPayment')}
        hint={t('credit.form.downPaymentHint')}
        placeholder="$"
      />
      <Column>
        <MoneyField control={control} name="amount" label={t('credit.requestedAmount')} />
        {canSuggestAmount && (
          <Button
            variant="link"
            isCompact
            label={t('credit.form.useRemainder', { amount: formatPesos(remainder) })}
            onPress={() => setValue('amount', remainder, { shouldValidate: true })}
          />
        )}
      </Column>
      <NumberField
        control={control}
        name="term_months"
        label={t('credit.term')}
        suffix={t('credit.monthsUnit')}
      />
    </Card>
  );
}

function FinanceFields({ control }) {
  const { t } = useTranslation();
  const finances = financesSchema.safeParse(useWatch({ control })).data;
  return (
    <Card gap="lg">
      <SectionHeader title={t('credit.form.financesTitle')} />
      <ChoiceField
        control={control}
        name="employment"
        label={t('credit.employment')}
        options={EMPLOYMENT_TYPES.map((value) => ({
          value,
          label: t(`credit.employmentTypes.${value}`),
        }))}
      />
      <MoneyField control={control} name="monthly_income" label={t('credit.monthlyIncome')} />
      <MoneyField
        control={control}
        name="monthly_debts"
        label={t('credit.monthlyDebts')}
        hint={t('credit.form.monthlyDebtsHint')}
        placeholder="$"
      />
      {finances && <DebtRatio finances={finances} hasAdvice />}
    </Card>
  );
}
