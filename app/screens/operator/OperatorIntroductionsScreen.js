import Handshake from 'lucide-react-native/icons/handshake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/base';
import { EmptyState, PagedList } from '../../components/feedback';
import { IntroductionCard } from '../../components/introductions/IntroductionCard';
import { Screen } from '../../components/navigation';
import { INTRODUCTION_STATUSES } from '../../domain/introductions';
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
          <ChipRow>
            {INTRODUCTION_STATUSES.map((status) => (
              <Chip
                key={status}
                label={t(`deals.introduction.statuses.${status}`)}
                isSelected={status === selectedStatus}
                onPress={() => setSelectedStatus(status)}
              />
            ))}
          </ChipRow>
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
