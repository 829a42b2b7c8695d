import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listYearOptions, MAX_HISTORY_COUNT } from '../../domain/valuation';
import { Card, Divider, Row } from '../base';
import { MakeField, ModelField } from '../catalog/CatalogFields';
import { NumberField, PickerField } from '../forms';
import { CounterField } from './CounterField';

export function MakeModelYearFields({ form, vehicleType }) {
  const { t } = useTranslation();
  const { control } = form;
  const make = useWatch({ control, name: 'make' });
  return (
    <>
      <MakeField
        control={control}
        name="make"
        vehicleType={vehicleType}
        onSelect={() => form.setValue('model', null)}
      />
      <Row align="flex-start">
        <ModelField
          control={control}
          name="model"
          makeId={make?.id}
          vehicleType={vehicleType}
          flex={3}
        />
        <PickerField
          control={control}
          name="year"
          label={t('common.year')}
          options={listYearOptions()}
          flex={2}
        />
      </Row>
    </>
  );
}

export function UsageFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <NumberField control={control} name="km" label={t('sell.km')} suffix="km" placeholder="0" />
      <Card>
        <CounterField
          control={control}
          name="owner_count"
          label={t('sell.owners')}
          hint={t('sell.ownersHint')}
          min={1}
          max={MAX_HISTORY_COUNT}
        />
        <Divider />
        <CounterField
          control={control}
          name="accident_count"
          label={t('sell.accidents')}
          hint={t('sell.accidentsHint')}
          min={0}
          max={MAX_HISTORY_COUNT}
        />
      </Card>
    </>
  );
}
