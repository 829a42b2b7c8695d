import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../design-system/tokens';
import { Caption, Column, IconWell, Row, Text } from '../base';

/** A brand-tinted statement inside a list of vehicles. */
export function Banner({ icon, title, message }) {
  return (
    <Row style={styles.banner}>
      <IconWell icon={icon} tone="gradient" />
      <Column flex={1}>
        <Text variant="bodyStrong">{title}</Text>
        <Caption>{message}</Caption>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.brandTint },
});
