import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../design-system/tokens';

const LINE_WIDTHS = ['100%', '100%', '75%', '100%', '50%'];

/** A drawing of a printed page. */
export function PageThumbnail({ style }) {
  return (
    <View aria-hidden style={[styles.page, style]}>
      <View style={[styles.line, styles.title]} />
      {LINE_WIDTHS.map((width, index) => (
        <View key={index} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    ...shadows.raised,
    width: 56,
    height: 68,
    justifyContent: 'space-between',
    padding: spacing.sm + 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.small,
    backgroundColor: colors.surface,
  },
  line: { height: 3, borderRadius: radii.pill, backgroundColor: colors.border },
  title: { width: '60%', alignSelf: 'center', backgroundColor: colors.brand },
});
