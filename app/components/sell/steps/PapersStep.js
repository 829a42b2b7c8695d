import { useTranslation } from 'react-i18next';

import { DEBT_FIELD_NAMES } from '../../../domain/listingForm';
import { Card, Notice, PageIntro } from '../../base';
import { ChoiceField, DateField } from '../../forms';

export function PapersStep({ listingForm }) {
  const { t } = useTranslation();
  const { control } = listingForm.form;
  const options = [
    { value: false, label: t('common.no') },
    { value: true, label: t('common.yes') },
    { value: null, label: t('sell.papers.undeclared') },
  ];
  return (
    <>
      <PageIntro title={t('sell.papers.title')} message={t('sell.papers.message')} />
      <Card gap="lg">
        {DEBT_FIELD_NAMES.map((name) => (
          <ChoiceField
            key={name}
            control={control}
            name={name}
            label={t(`sell.papers.${name}`)}
            options={options}
          />
        ))}
      </Card>
      <DateField control={control} name="soat_expires_on" label={t('sell.papers.soat')} />
      <DateField
        control={control}
        name="roadworthiness_expires_on"
        label={t('sell.papers.roadworthiness')}
      />
      <Notice message={t('sell.papers.notice')} />
    </>
  );
}
