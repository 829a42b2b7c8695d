import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/navigation';
import { SectionChips } from '../../components/navigation/SectionChips';
import { ReportList } from '../../components/reports/ReportList';
import { SuspensionList } from '../../components/reports/SuspensionList';

export function OperatorReportsScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState('open');
  const labels = t('moderation.reports.sections', { returnObjects: true });
  const header = <SectionChips labels={labels} section={section} onSelect={setSection} />;

  return (
    <Screen title={t('moderation.reports.title')} isScrollable={false}>
      {section === 'suspended' ? (
        <SuspensionList header={header} />
      ) : (
        <ReportList section={section} header={header} />
      )}
    </Screen>
  );
}
