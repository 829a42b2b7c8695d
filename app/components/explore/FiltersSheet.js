import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EMPTY_FILTERS } from '../../domain/exploreFilters';
import { filtersSchema } from '../../domain/exploreFiltersSchema';
import { useValidatedForm } from '../../hooks/forms';
import { Button, Row } from '../base';
import { CityField, MakeField, ModelField } from '../catalog/CatalogFields';
import { Sheet } from '../feedback';
import { MoneyField, NumberField } from '../forms';

/** Reports every valid edit to the stable `onChange`, so that the list behind it follows. */
export function FiltersSheet({ filters, vehicleType, onChange, onClose }) {
  const { t } = useTranslation();
  const { control, setValue, reset, submitWith } = useValidatedForm({
    schema: filtersSchema,
    defaultValues: filters,
    mode: 'onBlur',
  });
  const values = useWatch({ control });

  useEffect(() => {
    const { success, data } = filtersSchema.safeParse(values);
    if (success) onChange(data);
  }, [values, onChange]);

  const commonProps = { control, flex: 1, placeholder: t('explore.filters.any') };
  const yearProps = { ...commonProps, format: String, maxLength: 4 };
  return (
    <Sheet title={t('explore.filters.title')} onClose={onClose}>
      <Row align="flex-start">
        <MakeField
          name="make"
          vehicleType={vehicleType}
          onSelect={() => setValue('model', null)}
          {...commonProps}
        />
        <ModelField
          name="model"
          makeId={values.make?.id}
          vehicleType={vehicleType}
          {...commonProps}
        />
      </Row>
      <CityField control={control} name="city" placeholder={t('explore.filters.anyCity')} />
      <Row align="flex-start">
        <NumberField name="year_min" label={t('explore.filters.yearMin')} {...yearProps} />
        <NumberField name="year_max" label={t('explore.filters.yearMax')} {...yearProps} />
      </Row>
      <Row align="flex-start">
        <MoneyField name="price_min" label={t('explore.filters.priceMin')} {...commonProps} />
        <MoneyField name="price_max" label={t('explore.filters.priceMax')} {...commonProps} />
      </Row>
      <Row>
        <Button
          variant="secondary"
          label={t('explore.filters.reset')}
          onPress={() => reset(EMPTY_FILTERS)}
        />
        <Button flex={1} label={t('explore.filters.showResults')} onPress={submitWith(onClose)} />
      </Row>
    </Sheet>
  );
}
