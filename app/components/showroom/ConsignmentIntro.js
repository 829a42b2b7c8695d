import { useTranslation } from 'react-i18next';

import { Notice, PageIntro } from '../base';
import { ConsignmentSteps } from './ConsignmentSteps';

/** What a seller reads before requesting. */
export function ConsignmentIntro() {
  const { t } = useTranslation();
  return (
    <>
      <PageIntro
        title={t('dealer.consignment.introTitle')}
        message={t('dealer.consignment.introMessage')}
      />
      <ConsignmentSteps />
      <Notice message={t('dealer.consignment.consequence')} />
    </>
  );
}
