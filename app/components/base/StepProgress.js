import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, gradients, radii, spacing } from '../../design-system/tokens';
import { Row } from './Layout';

export function StepProgress({ stepIndex, stepCount }) {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('common.stepOf', { step: stepIndex + 1, stepCount })}
      gap="xs"
      style={styles.bar}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  reached: { backgroundColor: gradients.brand[0] },
});
