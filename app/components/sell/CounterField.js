import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Caption, Column, IconButton, Row, Text } from '../base';
import { Field } from '../forms';

export function CounterField({ control, name, label, hint, min, max }) {
  const { t } = useTranslation();
  return (
    <Field control={control} name={name}>
      {({ value, onChange }) => (
        <Row gap="sm">
          <Column flex={1}>
            <Text variant="bodyMedium">{label}</Text>
            <Caption>{hint}</Caption>
          </Column>
          <StepButton
            icon={Minus}
            label={t('sell.decrease', { label })}
            disabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <Text variant="subheading" align="center" aria-live="polite" style={styles.value}>
            {value}
          </Text>
          <StepButton
            icon={Plus}
            label={t('sell.increase', { label })}
            disabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </Row>
      )}
    </Field>
  );
}

function StepButton(props) {
  return (
    <IconButton variant="outlined" color={props.disabled ? 'inputBorder' : 'text'} {...props} />
  );
}

const styles = StyleSheet.create({ value: { minWidth: 24 } });
