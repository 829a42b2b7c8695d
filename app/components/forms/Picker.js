import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../design-system/tokens';
import { Icon, Text, Touchable } from '../base';
import { Field } from './Field';
import { getFrameStyle } from './Input';
import { PickerSheet } from './PickerSheet';

/** Shows the chosen `{ id, name }` option and opens a PickerSheet, which takes the other props. */
export function Picker({
  label,
  placeholder,
  value,
  onChange,
  hasError,
  isDisabled,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const text = value?.name ?? placeholder ?? t('common.choose');

  function closeSheet() {
    setIsOpen(false);
    sheetProps.onSearch?.('');
  }

  function selectOption(option) {
    closeSheet();
    if (option.id !== value?.id) onChange(option);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${text}`}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={[getFrameStyle({ hasError }), styles.button, isDisabled && styles.disabled]}
      >
        <Text color={value ? 'text' : 'placeholder'} flex={1} numberOfLines={1}>
          {text}
        </Text>
        <Icon icon={ChevronDown} />
      </Touchable>
      {isOpen && (
        <PickerSheet
          title={label}
          selectedId={value?.id}
          onSelect={selectOption}
          onClose={closeSheet}
          {...sheetProps}
        />
      )}
    </>
  );
}

/** `onSelect` runs after the value changed, to reset a dependent field. */
export function PickerField({ control, name, label, hint, flex, onSelect, ...pickerProps }) {
  return (
    <Field control={control} name={name} label={label} hint={hint} flex={flex}>
      {({ value, onChange, hasError }) => (
        <Picker
          label={label}
          value={value}
          hasError={hasError}
          onChange={(option) => {
            onChange(option);
            onSelect?.(option);
          }}
          {...pickerProps}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  disabled: { borderColor: colors.border, backgroundColor: colors.surfaceVariant },
});
