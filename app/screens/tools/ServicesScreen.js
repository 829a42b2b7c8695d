import Calculator from 'lucide-react-native/icons/calculator';
import ChartNoAxesCombined from 'lucide-react-native/icons/chart-no-axes-combined';
import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import {
  Caption,
  Card,
  Column,
  Icon,
  IconWell,
  ListGroup,
  ListRow,
  Row,
  SectionHeader,
  Text,
} from '../../components/base';
import { Screen } from '../../components/navigation';
import { FraudList } from '../../components/tools/FraudList';
import { RUNT_URL, SIMIT_URL } from '../../config/links';
import { useOpenLink } from '../../hooks/links';

const TOOLS = [
  { name: 'transferCost', icon: Calculator, route: 'TransferCost' },
  { name: 'priceTool', icon: ChartNoAxesCombined, route: 'PriceTool' },
];
const REGISTRIES = [
  { name: 'runt', icon: FileSearch, url: RUNT_URL },
  { name: 'simit', icon: ReceiptText, url: SIMIT_URL },
];
const PROTECTIONS = [
  { name: 'anonymity', icon: EyeOff },
  { name: 'priceRating', icon: Scale },
  { name: 'declaration', icon: FileText },
  { name: 'checklist', icon: ListChecks },
];

export function ServicesScreen({ navigation }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();

  function getRowText(name) {
    return {
      title: t(`catalog.services.${name}.title`),
      subtitle: t(`catalog.services.${name}.description`),
    };
  }

  return (
    <Screen title={t('catalog.servicesTitle')} gap="xl">
      <Column gap="md">
        <Row align="stretch">
          {TOOLS.map(({ name, icon, route }) => (
            <ToolCard
              key={name}
              icon={icon}
              onPress={() => navigation.navigate(route)}
              {...getRowText(name)}
            />
          ))}
        </Row>
        <ListGroup>
          <ListRow
            icon={Store}
            onPress={() => navigation.navigate('ConsignmentInfo')}
            {...getRowText('consignment')}
          />
        </ListGroup>
      </Column>

      <Column gap="md">
        <SectionHeader title={t('catalog.registries')} subtitle={t('catalog.registriesHint')} />
        <ListGroup>
          {REGISTRIES.map(({ name, icon, url }) => (
            <ListRow
              key={name}
              role="link"
              icon={icon}
              hasChevron={false}
              trailing={<Icon icon={ExternalLink} size={18} color="secondaryText" />}
              onPress={() => openLink(url)}
              {...getRowText(name)}
            />
          ))}
        </ListGroup>
      </Column>

      <Column gap="md">
        <SectionHeader title={t('catalog.protections')} />
        <ListGroup>
          {PROTECTIONS.map(({ name, icon }) => (
            <ListRow key={name} icon={icon} tone="success" {...getRowText(name)} />
          ))}
        </ListGroup>
      </Column>

      <Column gap="md">
        <SectionHeader title={t('catalog.commonFrauds')} subtitle={t('catalog.fraudsHint')} />
        <FraudList />
      </Column>
    </Screen>
  );
}

function ToolCard({ icon, title, subtitle, onPress }) {
  return (
    <Card onPress={onPress} style={{ flex: 1 }}>
      <IconWell icon={icon} tone="gradient" />
      <Column gap="xs">
        <Text variant="bodyStrong">{title}</Text>
        <Caption>{subtitle}</Caption>
      </Column>
    </Card>
  );
}
