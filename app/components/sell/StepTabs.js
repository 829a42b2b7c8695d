import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useHasLargeText } from '../../design-system/largeText';
import { colors, sizes, spacing } from '../../design-system/tokens';
import { STEPS } from '../../domain/listingForm';
import { Row, Text, Touchable } from '../base';

/** Sizes each tab by its label, so that all five show at 360 points. */
export function StepTabs({ selectedStep, onSelect }) {
  const { t } = useTranslation();
  const paddingHorizontal = useHasLargeText() ? 0 : spacing.gutter;
  return (
    <Row role="tablist" gap={null} wrap style={[styles.bar, { paddingHorizontal }]}>
      {STEPS.map((step) => (
        <Touchable
          key={step}
          role="tab"
          aria-selected={step === selectedStep}
          onPress={() => onSelect(step)}
          style={[styles.tab, step === selectedStep && styles.selected]}
        >
          <Text variant="label" color={step === selectedStep ? 'link' : 'secondaryText'}>
            {t(`sell.form.steps.${step}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: spacing.md },
  tab: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  selected: { borderBottomColor: colors.brand },
});
