import { StyleSheet } from 'react-native';

import { spacing } from '../../design-system/tokens';
import { Button, Column, Heading, IconWell, Text } from '../base';

export function EmptyState({ icon, tone, title, message, actionLabel, onAction }) {
  return (
    <Column align="center" justify="center" gap="lg" style={styles.state}>
      <IconWell icon={icon} tone={tone} size={72} />
      <Column gap="sm">
        <Heading variant="heading" align="center">
          {title}
        </Heading>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {Boolean(actionLabel) && (
        <Button label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: spacing.xxl, paddingHorizontal: spacing.md },
  action: { minWidth: 200 },
});
