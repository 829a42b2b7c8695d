import { StyleSheet } from 'react-native';

import { Row } from './Layout';
import { Text } from './Text';

/** A label with its value at the right. `isTotal` sets both larger. */
export function DetailRow({ label, value, color = 'text', isTotal = false }) {
  return (
    <Row align="flex-start" justify="space-between">
      <Text
        variant={isTotal ? 'bodyMedium' : 'caption'}
        color={isTotal ? 'text' : 'secondaryText'}
        flex={1}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'bodyStrong' : 'captionStrong'}
        color={color}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '62%' } });
