import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList } from '../../components/feedback';
import { IntroductionCard } from '../../components/introductions/IntroductionCard';
import { Screen } from '../../components/navigation';
import { useIntroductions } from '../../hooks/introductions';
import { openRoute } from '../../navigation/openRoute';

export function IntroductionsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useIntroductions();
  return (
    <Screen title={t('deals.introductions.title')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={({ item }) => <IntroductionCard introduction={item} />}
        empty={
          <EmptyState
            icon={Handshake}
            title={t('deals.introductions.emptyTitle')}
            message={t('deals.introductions.emptyMessage')}
            actionLabel={t('deals.introductions.emptyAction')}
            onAction={() => openRoute(navigation, 'Explore')}
          />
        }
      />
    </Screen>
  );
}
