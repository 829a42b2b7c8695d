import { Chip, Row } from '../base';
import { Field } from './Field';

/** One of a few `options`, each `{ value, label, icon? }`, as chips. */
export function ChoiceField({ control, name, label, hint, options }) {
  return (
    <Field control={control} name={name} label={label} hint={hint}>
      {({ value, onChange }) => (
        <Row role="radiogroup" aria-label={label} gap="sm" wrap>
          {options.map((option) => (
            <Chip
              key={String(option.value)}
              label={option.label}
              icon={option.icon}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
