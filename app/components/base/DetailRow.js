import { StyleSheet } from 'react-native';

import { useHasLargeText } from '../../design-system/largeText';
import { spacing } from '../../design-system/tokens';
import { Row } from './Layout';
import { Text } from './Text';

/**
 * A label with its value at the right. `isTotal` sets both larger. With large text, a long value
 * goes under its label, so that an amount or a VIN is not split.
 */
export function DetailRow({ label, value, color = 'text', isTotal = false }) {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap={null} align="flex-start" wrap={hasLargeText} style={styles.row}>
      <Text
        variant={isTotal ? 'bodyMedium' : 'caption'}
        color={isTotal ? 'text' : 'secondaryText'}
        style={hasLargeText ? styles.largeLabel : styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'bodyStrong' : 'captionStrong'}
        color={color}
        align="right"
        style={hasLargeText ? styles.largeValue : styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.md },
  label: { flex: 1 },
  value: { maxWidth: '62%' },
  largeLabel: { flexBasis: '40%', flexGrow: 1 },
  largeValue: { marginLeft: 'auto' },
});
