import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../design-system/tokens';
import { normalizePlate } from '../../domain/plate';
import { Text } from '../base';
import { BareInput } from './BareInput';
import { Field } from './Field';

// Android's predictive keyboards repeat letters when the text is rewritten during composition.
const KEYBOARD_TYPE = Platform.select({ android: 'visible-password', ios: 'ascii-capable' });

export function PlateField({ control, name, hint, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <Field control={control} name={name} hint={hint} align="center">
      {({ value, onChange, onBlur }) => (
        <View style={styles.plate}>
          <View style={styles.frame}>
            <BareInput
              variant="plate"
              aria-label={t('common.plate')}
              placeholder="ABC123"
              placeholderTextColor={colors.platePlaceholder}
              cursorColor={colors.plateText}
              keyboardType={KEYBOARD_TYPE}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              allowFontScaling={false}
              maxLength={12}
              value={value}
              onChangeText={(text) => onChange(normalizePlate(text))}
              onBlur={onBlur}
              style={[styles.input, value === '' && styles.empty]}
              {...inputProps}
            />
            <Text variant="tag" color="plateText" align="center" aria-hidden style={styles.country}>
              COLOMBIA
            </Text>
          </View>
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'center',
    width: 288,
    marginBottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.plate,
  },
  frame: {
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 3,
    borderColor: colors.plateText,
  },
  input: { height: 68, color: colors.plateText, textAlign: 'center' },
  empty: { opacity: 0.55 },
  country: { letterSpacing: 4 },
});
