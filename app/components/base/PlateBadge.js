import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../design-system/tokens';
import { Text } from './Text';

export function PlateBadge({ plate }) {
  return (
    <View style={styles.plate}>
      <Text variant="bodyStrong" color="plateText" style={styles.text}>
        {plate}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { padding: 2, borderRadius: radii.small, backgroundColor: colors.plate },
  text: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.small - 2,
    borderWidth: 2,
    borderColor: colors.plateText,
  },
});
