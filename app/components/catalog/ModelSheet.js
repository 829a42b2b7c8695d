import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createVehicleModelSchema, formatAliases } from '../../domain/catalogEditing';
import { useSaveModel } from '../../hooks/catalogEditing';
import { useSheetForm } from '../../hooks/sheetForm';
import { Row } from '../base';
import { NumberField } from '../forms';
import { VehicleTypeField } from './CatalogFields';
import { EditorSheet } from './EditorSheet';
import { AliasesField, NameField } from './NameFields';

/** Edits `model`, or creates it when it has no `id`. A saved model keeps its vehicle type. */
export function ModelSheet({ makeId, model, onClose }) {
  const { t } = useTranslation();
  const saveModel = useSaveModel();
  const form = useSheetForm({
    draftKey: `model:${makeId}:${model.id ?? 'new'}`,
    schema: createVehicleModelSchema(),
    defaultValues: { ...model, aliases: formatAliases(model.aliases) },
  });
  const { control } = form;
  const isMotorcycle = useWatch({ control, name: 'vehicle_type' }) === 'motorcycle';
  const yearProps = { control, format: String, maxLength: 4, flex: 1 };

  return (
    <EditorSheet
      title={t(model.id ? 'catalog.editModel' : 'catalog.newModel')}
      form={form}
      onSave={(values) => saveModel.mutateAsync({ id: model.id, make_id: makeId, ...values })}
      onClose={onClose}
    >
      {!model.id && <VehicleTypeField control={control} name="vehicle_type" />}
      <NameField control={control} hint={isMotorcycle && t('catalog.motorcycleNameHint')} />
      <Row align="flex-start">
        <NumberField name="first_year" label={t('catalog.firstYear')} {...yearProps} />
        <NumberField
          name="last_year"
          label={t('catalog.lastYear')}
          placeholder={t('catalog.stillSold')}
          {...yearProps}
        />
      </Row>
      <AliasesField control={control} />
    </EditorSheet>
  );
}
