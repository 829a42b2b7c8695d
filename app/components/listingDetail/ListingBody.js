import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../design-system/tokens';
import { Column } from '../base';

/** The rounded panel that overlaps the bottom of the gallery. */
export function ListingBody({ children }) {
  return (
    <Column gap="lg" style={styles.body}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  body: {
    marginTop: -radii.sheet,
    padding: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
