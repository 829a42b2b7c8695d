import EyeOff from 'lucide-react-native/icons/eye-off';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Landmark from 'lucide-react-native/icons/landmark';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WelcomeHero } from '../../components/account/WelcomeHero';
import { Button, Column, Heading, IconWell, Logo, Row, Text } from '../../components/base';
import { Screen, TabHeader } from '../../components/navigation';
import { useRequireMember } from '../../context/SignInContext';
import { useStoredValue } from '../../hooks/storedValue';

export const WELCOME_SEEN_KEY = 'welcome-seen';

const BENEFIT_ICONS = { price: Scale, anonymity: EyeOff, credit: Landmark, papers: FilePenLine };

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const requireMember = useRequireMember();
  const welcomeSeen = useStoredValue(WELCOME_SEEN_KEY);

  function openTabs() {
    welcomeSeen.saveValue(true);
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  const footer = (
    <Column>
      <Button label={t('account.signIn')} onPress={() => requireMember(openTabs)} />
      <Button label={t('account.browseAsGuest')} variant="link" onPress={openTabs} />
    </Column>
  );

  return (
    <Screen header={<TabHeader leading={<Logo />} />} footer={footer}>
      <WelcomeHero />
      <Column gap="xs">
        <Heading>{t('account.welcomeTitle')}</Heading>
        <Text color="secondaryText">{t('account.welcomeMessage')}</Text>
      </Column>
      <Row wrap>
        {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
          <Row key={benefit} gap="sm" style={styles.benefit}>
            <IconWell icon={icon} size={36} />
            <Text variant="label" flex={1}>
              {t(`account.benefits.${benefit}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ benefit: { flexGrow: 1, flexBasis: '45%' } });
