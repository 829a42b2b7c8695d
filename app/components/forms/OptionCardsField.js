import { Caption, Card, Column, IconWell, Row, Text } from '../base';
import { Field } from './Field';

/** One of a few `options`, each `{ value, icon, title, message }`, as cards. */
export function OptionCardsField({ control, name, label, options }) {
  return (
    <Field control={control} name={name}>
      {({ value, onChange }) => (
        <Column role="radiogroup" aria-label={label} gap="sm">
          {options.map((option) => (
            <Card
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            >
              <Row>
                <IconWell
                  icon={option.icon}
                  tone={option.value === value ? 'brand' : 'neutral'}
                  size={40}
                />
                <Column flex={1}>
                  <Text variant="bodyMedium">{option.title}</Text>
                  <Caption>{option.message}</Caption>
                </Column>
              </Row>
            </Card>
          ))}
        </Column>
      )}
    </Field>
  );
}
