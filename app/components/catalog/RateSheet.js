import { useTranslation } from 'react-i18next';

import { createRateSchema, formatRateValue, isPercentageKind } from '../../domain/regulatoryRates';
import { useDeleteRate, useSaveRate } from '../../hooks/catalogEditing';
import { useSheetForm } from '../../hooks/sheetForm';
import { DateField, MoneyField, NumberField, TextField } from '../forms';
import { EditorSheet } from './EditorSheet';

/** Edits `rate`, or creates it when it has no `id`. */
export function RateSheet({ rate, onClose }) {
  const { t } = useTranslation();
  const saveRate = useSaveRate();
  const deleteRate = useDeleteRate();
  const { id, kind } = rate;
  const form = useSheetForm({
    draftKey: `rate:${kind}:${id ?? 'new'}`,
    schema: createRateSchema(kind),
    defaultValues: rate,
  });
  const { control } = form;
  const valueProps = { control, name: 'value', label: t('catalog.value') };

  return (
    <EditorSheet
      title={t(`catalog.rateKinds.${kind}`)}
      form={form}
      onSave={(values) => saveRate.mutateAsync({ id, kind, ...values })}
      deleteMessage={id && t('catalog.deleteRateMessage', { value: formatRateValue(rate) })}
      onDelete={id && (() => deleteRate.mutateAsync(id))}
      onClose={onClose}
    >
      {isPercentageKind(kind) ? (
        <NumberField isDecimal suffix={t(`catalog.rateUnits.${kind}`)} {...valueProps} />
      ) : (
        <MoneyField {...valueProps} />
      )}
      <DateField
        control={control}
        name="effective_date"
        label={t('catalog.effectiveDate')}
        hint={kind === 'usuryCap' && t('catalog.usuryDateHint')}
      />
      <TextField
        control={control}
        name="source"
        label={t('catalog.source')}
        hint={t('catalog.sourceHint')}
      />
    </EditorSheet>
  );
}
