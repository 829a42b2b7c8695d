import Slider from '@react-native-community/slider';
import sortedIndex from 'lodash/sortedIndex';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors, fonts, MAX_FONT_SCALE, sizes, spacing } from '../../design-system/tokens';
import { Column, Row, Text } from '../base';
import { Field, NumberInput } from '../forms';

/** A number that is typed freely, or slid along the ascending `stops`. */
export function SliderField({ control, name, label, stops, inputWidth, ...inputProps }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const width = inputWidth * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <Field control={control} name={name}>
      {(field) => {
        // Positions start at 1, because the slider treats a `value` of 0 as absent.
        const position = Math.min(sortedIndex(stops, field.value || 0) + 1, stops.length);
        return (
          <Column>
            <Row>
              <Text variant="bodyMedium" flex={1}>
                {label}
              </Text>
              <NumberInput
                aria-label={label}
                selectTextOnFocus
                style={[styles.frame, { width }]}
                inputStyle={styles.input}
                {...field}
                {...inputProps}
              />
            </Row>
            <Slider
              accessibilityLabel={t('credit.simulator.adjust', { label })}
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
  frame: { minHeight: sizes.touchTarget, gap: spacing.xs, paddingHorizontal: spacing.md },
  input: { fontFamily: fonts.semibold, textAlign: 'right' },
  slider: { height: 40, marginBottom: -spacing.sm },
});
