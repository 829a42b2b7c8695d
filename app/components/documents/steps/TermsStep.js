import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIEN_STATES } from '../../../domain/documents/schemas';
import { PAYMENT_TERMS } from '../../../pdf/legalText';
import { Chip, Column, Divider, Row, SectionHeader } from '../../base';
import { AmountField, DateField, NumberField, TextField } from '../../forms';
import { NAME_INPUT, TranslatedChoiceField, useFieldProps } from './fields';

export function TermsStep({ form: { control, setValue } }) {
  const { t } = useTranslation();
  const getFieldProps = useFieldProps(control, 'terms');
  const [lien, paymentTerms] = useWatch({ control, name: ['terms.lien', 'terms.payment_terms'] });
  const hasLien = lien !== null && lien !== 'none';
  // A preset replaces the text, so it is not offered over the user's own.
  const canUsePreset = ['', ...Object.values(PAYMENT_TERMS)].includes(paymentTerms);

  return (
    <>
      <AmountField control={control} name="price" label={t('documents.fields.price')} />
      <Column gap="sm">
        <TextField {...getFieldProps('payment_terms')} multiline />
        {canUsePreset && (
          <Row gap="sm" wrap>
            {Object.entries(PAYMENT_TERMS).map(([method, text]) => (
              <Chip
                key={method}
                label={t(`documents.paymentMethods.${method}`)}
                onPress={() => setValue('terms.payment_terms', text, { shouldValidate: true })}
              />
            ))}
          </Row>
        )}
      </Column>
      <TranslatedChoiceField
        {...getFieldProps('lien')}
        values={LIEN_STATES}
        textKey="documents.lienStates"
      />
      {hasLien && <TextField {...getFieldProps('lien_creditor')} {...NAME_INPUT} />}
      <NumberField {...getFieldProps('penalty_percent')} suffix={t('documents.units.percent')} />

      <Divider />
      <SectionHeader title={t('documents.deliveryAndSigning')} />
      <NumberField {...getFieldProps('km')} suffix={t('documents.units.km')} />
      <DateField {...getFieldProps('delivery_date')} />
      <TextField {...getFieldProps('signing_city')} {...NAME_INPUT} />
      <DateField {...getFieldProps('signing_date')} />
    </>
  );
}
