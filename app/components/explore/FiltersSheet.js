import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useHasLargeText } from '../../design-system/largeText';
import { EMPTY_FILTERS } from '../../domain/exploreFilters';
import { filtersSchema } from '../../domain/exploreFiltersSchema';
import { useValidatedForm } from '../../hooks/forms';
import { Button, Column, Row } from '../base';
import { CityField, MakeField, ModelField } from '../catalog/CatalogFields';
import { Sheet } from '../feedback';
import { MoneyField, NumberField } from '../forms';

/** Reports every valid edit to the stable `onChange`, so that the list behind it follows. */
export function FiltersSheet({ filters, vehicleType, onChange, onClose }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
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

  const flex = hasLargeText ? undefined : 1;
  const commonProps = { control, flex, placeholder: t('explore.filters.any') };
  const yearProps = { ...commonProps, format: String, maxLength: 4 };
  return (
    <Sheet title={t('explore.filters.title')} onClose={onClose}>
      <FieldPair isStacked={hasLargeText}>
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
      </FieldPair>
      <CityField control={control} name="city" placeholder={t('explore.filters.anyCity')} />
      <FieldPair isStacked={hasLargeText}>
        <NumberField name="year_min" label={t('explore.filters.yearMin')} {...yearProps} />
        <NumberField name="year_max" label={t('explore.filters.yearMax')} {...yearProps} />
      </FieldPair>
      <FieldPair isStacked={hasLargeText}>
        <MoneyField name="price_min" label={t('explore.filters.priceMin')} {...commonProps} />
        <MoneyField name="price_max" label={t('explore.filters.priceMax')} {...commonProps} />
      </FieldPair>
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

function FieldPair({ isStacked, children }) {
  return isStacked ? (
    <Column gap="md">{children}</Column>
  ) : (
    <Row align="flex-start">{children}</Row>
  );
}
