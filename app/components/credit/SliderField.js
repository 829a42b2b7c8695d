import Slider from '@react-native-community/slider';
import sortedIndex from 'lodash/sortedIndex';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, fonts, sizes, spacing } from '../../design-system/tokens';
import { Column, Row, Text } from '../base';
import { Field, NumberInput } from '../forms';

/**
 * A number that is typed freely, or slid along the ascending `stops`.
 * An invisible `widestText` sizes the input, so that it fits its value at any font scale.
 */
export function SliderField({ control, name, label, stops, widestText, ...inputProps }) {
  const { t } = useTranslation();
  const sliderLabel = t('credit.simulator.adjust', { label });
  // Created outside the field's render function, which runs at each move of the slider.
  const labelText = <Text variant="bodyMedium">{label}</Text>;
  const inputSizer = (
    <Text aria-hidden variant="bodyStrong" style={styles.inputSizer}>
      {widestText}
    </Text>
  );

  return (
    <Field control={control} name={name}>
      {(field) => {
        // Positions start at 1, because the slider treats a `value` of 0 as absent.
        const position = Math.min(sortedIndex(stops, field.value || 0) + 1, stops.length);
        return (
          <Column>
            <Row gap="xs" justify="space-between" wrap>
              {labelText}
              <View>
                {inputSizer}
                <NumberInput
                  aria-label={label}
                  selectTextOnFocus
                  style={[StyleSheet.absoluteFill, styles.frame]}
                  inputStyle={styles.input}
                  {...field}
                  {...inputProps}
                />
              </View>
            </Row>
            <Slider
              accessibilityLabel={sliderLabel}
              aria-valuenow={position}
              aria-valuetext={String(stops[position - 1])}
              minimumValue={1}
              maximumValue={stops.length}
              step={1}
              value={position}
              onValueChange={(nextPosition) => field.onChange(stops[Math.round(nextPosition) - 1])}
              tapToSeek
              minimumTrackTintColor={colors.brand}
              maximumTrackTintColor={colors.border}
              thumbTintColor={colors.selectedBorder}
              style={styles.slider}
            />
          </Column>
        );
      }}
    </Field>
  );
}

const styles = StyleSheet.create({
  inputSizer: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    opacity: 0,
  },
  frame: { minHeight: sizes.touchTarget, gap: spacing.xs, paddingHorizontal: spacing.md },
  input: { fontFamily: fonts.semibold, textAlign: 'right' },
  slider: { height: 40, marginBottom: -spacing.sm },
});
