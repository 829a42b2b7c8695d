import { Field } from './Field';
import { Input } from './Input';

export function TextField({ control, name, label, hint, flex, ...inputProps }) {
  return (
    <Field control={control} name={name} label={label} hint={hint} flex={flex}>
      {({ onChange, ...field }) => (
        <Input aria-label={label} onChangeText={onChange} {...field} {...inputProps} />
      )}
    </Field>
  );
}
