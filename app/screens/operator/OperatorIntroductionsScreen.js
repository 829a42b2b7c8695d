import Handshake from 'lucide-react-native/icons/handshake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList } from '../../components/feedback';
import { IntroductionCard } from '../../components/introductions/IntroductionCard';
import { Screen } from '../../components/navigation';
import { SectionChips } from '../../components/navigation/SectionChips';
import { useOperatorIntroductions } from '../../hooks/introductions';

export function OperatorIntroductionsScreen() {
  const { t } = useTranslation();
  const [selectedStatus, setSelectedStatus] = useState('pending');
  const query = useOperatorIntroductions(selectedStatus);
  return (
    <Screen title={t('deals.introductions.operatorTitle')} isScrollable={false}>
      <PagedList
        query={query}
        header={
          <SectionChips
            labels={t('deals.introduction.statuses', { returnObjects: true })}
            section={selectedStatus}
            onSelect={setSelectedStatus}
          />
        }
        renderItem={({ item }) => <IntroductionCard introduction={item} />}
        empty={
          <EmptyState
            icon={Handshake}
            title={t('deals.introductions.operatorEmptyTitle')}
            message={t('deals.introductions.operatorEmptyMessage')}
          />
        }
      />
    </Screen>
  );
}
