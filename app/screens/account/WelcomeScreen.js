import EyeOff from 'lucide-react-native/icons/eye-off';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Landmark from 'lucide-react-native/icons/landmark';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { Button, Column, Heading, ListRow, Mark, Text } from '../../components/base';
import { Screen } from '../../components/navigation';
import { useRequireMember } from '../../context/SignInContext';
import { spacing } from '../../design-system/tokens';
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
    <>
      <Button label={t('account.signIn')} onPress={() => requireMember(openTabs)} />
      <Button label={t('account.browseAsGuest')} variant="secondary" onPress={openTabs} />
    </>
  );

  return (
    <Screen header={null} footer={footer}>
      <Column gap="lg" justify="center" style={{ flexGrow: 1, paddingTop: spacing.xl }}>
        <Mark size={64} />
        <Column gap="sm">
          <Heading variant="display">{t('account.welcomeTitle')}</Heading>
          <Text color="secondaryText">{t('account.welcomeMessage')}</Text>
        </Column>
        <Column>
          {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
            <ListRow
              key={benefit}
              icon={icon}
              title={t(`account.benefits.${benefit}.title`)}
              subtitle={t(`account.benefits.${benefit}.message`)}
            />
          ))}
        </Column>
      </Column>
    </Screen>
  );
}
