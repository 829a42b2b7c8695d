import { formatPesos } from '../../domain/money';
import { Field } from './Field';
import { NumberInput } from './NumberInput';

export function NumberField({ control, name, label, hint, flex, ...inputProps }) {
  return (
    <Field control={control} name={name} label={label} hint={hint} flex={flex}>
      {(field) => <NumberInput aria-label={label} {...field} {...inputProps} />}
    </Field>
  );
}

export function MoneyField(props) {
  return <NumberField format={formatPesos} placeholder={formatPesos(0)} {...props} />;
}
