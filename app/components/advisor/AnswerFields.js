import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ANSWER_STATUSES } from '../../domain/credit';
import { Card, Row, SectionHeader } from '../base';
import { UsuryNotice } from '../credit/UsuryNotice';
import { ChoiceField, MoneyField, NumberField, TextField } from '../forms';

export function AnswerFields({ control }) {
  const { t } = useTranslation();
  const { status, approved_monthly_rate: monthlyRate } = useWatch({ control });
  return (
    <Card gap="lg">
      <SectionHeader title={t('credit.answer.title')} subtitle={t('credit.answer.subtitle')} />
      <ChoiceField
        control={control}
        name="status"
        label={t('credit.answer.status')}
        options={ANSWER_STATUSES.map((value) => ({
          value,
          label: t(`credit.answer.options.${value}`),
        }))}
      />
      {status === 'approved' && (
        <>
          <MoneyField control={control} name="approved_amount" label={t('credit.approvedAmount')} />
          <Row align="flex-start">
            <NumberField
              control={control}
              name="approved_monthly_rate"
              label={t('credit.monthlyRate')}
              suffix="%"
              isDecimal
              flex={1}
            />
            <NumberField
              control={control}
              name="approved_term_months"
              label={t('credit.term')}
              suffix={t('credit.monthsUnit')}
              flex={1}
            />
          </Row>
          <UsuryNotice monthlyRate={monthlyRate} />
        </>
      )}
      <TextField
        control={control}
        name="message"
        label={t(status === 'needsInfo' ? 'credit.answer.question' : 'credit.answer.message')}
        hint={t('credit.answer.messageHint')}
        multiline
      />
    </Card>
  );
}
