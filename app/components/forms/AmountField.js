import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../../design-system/tokens';
import { formatPesosInWords } from '../../domain/amountInWords';
import { formatPesos, MAX_MONEY_AMOUNT } from '../../domain/money';
import { Caption, Card } from '../base';
import { BareInput } from './BareInput';
import { Field } from './Field';
import { NumberInput } from './NumberInput';

/** A large money field that spells its amount out, so that a missing zero is noticed. */
export function AmountField({ control, name, label, hint }) {
  const { i18n } = useTranslation();
  return (
    <Field control={control} name={name} hint={hint} align="center">
      {({ hasError, ...field }) => (
        <Card isSelected gap={null} style={hasError && styles.invalid}>
          <NumberInput
            InputComponent={BareInput}
            variant="display"
            aria-label={label}
            format={formatPesos}
            placeholder={formatPesos(0)}
            style={styles.input}
            {...field}
          />
          <Caption align="center">
            {field.value > 0 && field.value <= MAX_MONEY_AMOUNT
              ? upperFirst(formatPesosInWords(field.value, i18n.language))
              : label}
          </Caption>
        </Card>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  invalid: { borderColor: colors.error },
  input: { minHeight: 44, textAlign: 'center' },
});
