import CarFront from 'lucide-react-native/icons/car-front';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Percent from 'lucide-react-native/icons/percent';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useTranslation } from 'react-i18next';

import { NotificationBell } from '../../components/account/NotificationBell';
import { ListGroup, ListRow } from '../../components/base';
import { CacheAge, QueryView } from '../../components/feedback';
import { Screen, TabHeader } from '../../components/navigation';
import { PendingWork, PendingWorkSkeleton } from '../../components/operatorHome/PendingWork';
import { SetupSteps } from '../../components/operatorHome/SetupSteps';
import { useOperatorSummary } from '../../hooks/operatorSummary';

const TOOL_ICONS = {
  OperatorAccounts: UserSearch,
  OperatorShowroom: Sparkles,
  OperatorCatalog: CarFront,
  OperatorPriceReferences: ChartLine,
  OperatorRates: Percent,
};

export function OperatorScreen({ navigation }) {
  const { t } = useTranslation();
  const summary = useOperatorSummary();
  const openRoute = (name) => navigation.navigate(name);

  return (
    <Screen
      header={<TabHeader title={t('common.tabs.Operator')} trailing={<NotificationBell />} />}
      onRefresh={summary.refetch}
    >
      <CacheAge query={summary} />
      <QueryView query={summary} skeleton={<PendingWorkSkeleton />}>
        {({ pending_counts: counts, setup }) => (
          <>
            <SetupSteps setup={setup} onOpenRoute={openRoute} />
            <PendingWork counts={counts} onOpenRoute={openRoute} />
          </>
        )}
      </QueryView>
      <ListGroup title={t('moderation.home.toolsTitle')}>
        {Object.entries(TOOL_ICONS).map(([route, icon]) => (
          <ListRow
            key={route}
            icon={icon}
            title={t(`moderation.home.tools.${route}.title`)}
            subtitle={t(`moderation.home.tools.${route}.subtitle`)}
            onPress={() => openRoute(route)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
