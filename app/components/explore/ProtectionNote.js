import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../design-system/tokens';
import { Caption, Column, IconWell, Row, Text } from '../base';

export function ProtectionNote() {
  const { t } = useTranslation();
  return (
    <Row style={styles.note}>
      <IconWell icon={ShieldCheck} tone="gradient" />
      <Column flex={1}>
        <Text variant="bodyStrong">{t('explore.protectionTitle')}</Text>
        <Caption>{t('explore.protectionMessage')}</Caption>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.brandTint },
});
