import Calendar from 'lucide-react-native/icons/calendar';
import Cog from 'lucide-react-native/icons/cog';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useHasLargeText } from '../../design-system/largeText';
import { spacing } from '../../design-system/tokens';
import { formatWholeNumber } from '../../domain/numbers';
import { Caption, Card, Column, Icon, Text } from '../base';

export function SpecsCard({ listing }) {
  const { t } = useTranslation();
  const width = useHasLargeText() ? '50%' : '33.3%';
  const specs = [
    { name: 'km', icon: Gauge, value: formatWholeNumber(listing.km) },
    { name: 'transmission', icon: Cog, value: t(`common.transmissions.${listing.transmission}`) },
    { name: 'fuel', icon: Fuel, value: t(`common.fuels.${listing.fuel}`) },
    { name: 'year', icon: Calendar, value: listing.year },
    { name: 'owners', icon: UserRound, value: listing.owner_count, count: listing.owner_count },
    {
      name: 'accidents',
      icon: listing.accident_count > 0 ? ShieldAlert : ShieldCheck,
      value: listing.accident_count,
      count: listing.accident_count,
    },
  ];
  return (
    <Card gap={null} style={styles.card}>
      {specs.map(({ name, icon, value, count }) => (
        <Column key={name} accessible align="center" style={{ width }}>
          <Icon icon={icon} color="secondaryText" />
          <Text variant="captionStrong" align="center" style={styles.value}>
            {value}
          </Text>
          <Caption align="center">{t(`explore.specs.${name}`, { count })}</Caption>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingHorizontal: 0 },
  value: { marginTop: spacing.xs },
});
