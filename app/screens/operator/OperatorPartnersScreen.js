import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/navigation';
import { SectionChips } from '../../components/navigation/SectionChips';
import { PartnerApplicationList } from '../../components/partners/PartnerApplicationList';
import { PartnerList } from '../../components/partners/PartnerList';

export function OperatorPartnersScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState('pending');
  const labels = t('moderation.partners.sections', { returnObjects: true });
  const header = <SectionChips labels={labels} section={section} onSelect={setSection} />;

  return (
    <Screen title={t('moderation.partners.title')} isScrollable={false}>
      {section === 'partners' ? (
        <PartnerList header={header} onShowApplications={() => setSection('pending')} />
      ) : (
        <PartnerApplicationList status={section} header={header} />
      )}
    </Screen>
  );
}
