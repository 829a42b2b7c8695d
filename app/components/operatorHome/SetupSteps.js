import ChartLine from 'lucide-react-native/icons/chart-line';
import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../base';

const SETUP_STEPS = [
  { name: 'has_price_references', route: 'OperatorPriceReferences', icon: ChartLine },
  { name: 'has_lender', route: 'OperatorPartners', icon: Landmark },
  { name: 'has_dealer', route: 'OperatorPartners', icon: Store },
  { name: 'has_current_usury_cap', route: 'OperatorRates', icon: Percent },
];

/** Lists the data that a feature still lacks, and nothing once all of it is present. */
export function SetupSteps({ setup, onOpenRoute }) {
  const { t } = useTranslation();
  const missingSteps = SETUP_STEPS.filter(({ name }) => !setup[name]);
  if (missingSteps.length === 0) return null;
  return (
    <ListGroup title={t('moderation.home.setupTitle')}>
      {missingSteps.map(({ name, route, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          tone="warning"
          title={t(`moderation.home.setup.${name}.title`)}
          subtitle={t(`moderation.home.setup.${name}.subtitle`)}
          onPress={() => onOpenRoute(route)}
        />
      ))}
    </ListGroup>
  );
}
