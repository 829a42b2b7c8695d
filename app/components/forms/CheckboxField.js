import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../design-system/tokens';
import { Column, Icon, Text, Touchable } from '../base';
import { Field } from './Field';

export function CheckboxField({ control, name, label, hint }) {
  return (
    <Field control={control} name={name} hint={hint}>
      {({ value, onChange, hasError }) => (
        <Touchable
          role="checkbox"
          aria-checked={value}
          onPress={() => onChange(!value)}
          style={styles.row}
        >
          <Column
            align="center"
            justify="center"
            style={[styles.box, hasError && styles.invalid, value && styles.checked]}
          >
            {value && <Icon icon={Check} size={16} color="inverseText" />}
          </Column>
          <Text variant="caption" flex={1}>
            {label}
          </Text>
        </Touchable>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  box: {
    width: 24,
    height: 24,
    borderRadius: radii.small - 2,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
});
