import { useTranslation } from 'react-i18next';

import { FUELS, TRANSMISSIONS } from '../../../domain/listingForm';
import { PageIntro } from '../../base';
import { CityField } from '../../catalog/CatalogFields';
import { ChoiceField } from '../../forms';
import { UsageFields } from '../ValuationFields';

export function DetailsStep({ listingForm }) {
  const { t } = useTranslation();
  const { control } = listingForm.form;
  return (
    <>
      <PageIntro title={t('sell.details.title')} message={t('sell.details.message')} />
      <UsageFields control={control} />
      <ChoiceField
        control={control}
        name="transmission"
        label={t('sell.details.transmission')}
        options={TRANSMISSIONS.map((value) => ({
          value,
          label: t(`common.transmissions.${value}`),
        }))}
      />
      <ChoiceField
        control={control}
        name="fuel"
        label={t('sell.details.fuel')}
        options={FUELS.map((value) => ({ value, label: t(`common.fuels.${value}`) }))}
      />
      <CityField control={control} name="city" />
    </>
  );
}
