import { useTranslation } from 'react-i18next';

import { createPriceReferenceSchema } from '../../domain/catalogEditing';
import { useDeletePriceReference, useSavePriceReference } from '../../hooks/catalogEditing';
import { useSheetForm } from '../../hooks/sheetForm';
import { Row } from '../base';
import { MoneyField, NumberField, TextField } from '../forms';
import { EditorSheet } from './EditorSheet';

/** Edits `reference`, or creates it when it has no `id`. */
export function PriceReferenceSheet({ model, reference, onClose }) {
  const { t } = useTranslation();
  const saveReference = useSavePriceReference();
  const deleteReference = useDeletePriceReference();
  const form = useSheetForm({
    draftKey: `price-reference:${model.id}:${reference.id ?? 'new'}`,
    schema: createPriceReferenceSchema(model),
    defaultValues: reference,
  });
  const { control } = form;

  return (
    <EditorSheet
      title={t(reference.id ? 'catalog.editPrice' : 'catalog.newPrice')}
      form={form}
      onSave={(values) =>
        saveReference.mutateAsync({ id: reference.id, model_id: model.id, ...values })
      }
      deleteMessage={t('catalog.deletePriceMessage', {
        source: reference.source,
        year: reference.year,
      })}
      onDelete={reference.id && (() => deleteReference.mutateAsync(reference.id))}
      onClose={onClose}
    >
      <Row align="flex-start">
        <NumberField
          control={control}
          name="year"
          label={t('common.year')}
          format={String}
          maxLength={4}
          flex={1}
        />
        <MoneyField control={control} name="median_price" label={t('catalog.price')} flex={2} />
      </Row>
      <TextField
        control={control}
        name="source"
        label={t('catalog.source')}
        hint={t('catalog.sourceHint')}
      />
    </EditorSheet>
  );
}
