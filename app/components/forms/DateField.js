import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatNumericDate,
  insertDateSeparators,
  isIsoDate,
  parseTypedDate,
} from '../../domain/dates';
import { Field } from './Field';
import { Input } from './Input';

/** A typed, day-first date. Its value is "YYYY-MM-DD", or the text while it is not a date. */
export function DateField({ control, name, label, hint, flex }) {
  return (
    <Field control={control} name={name} label={label} hint={hint} flex={flex}>
      {(field) => <DateInput aria-label={label} {...field} />}
    </Field>
  );
}

function DateInput({ value, onChange, ...props }) {
  const { t } = useTranslation();
  const [edit, setEdit] = useState(null);
  const formattedText = isIsoDate(value) ? formatNumericDate(value) : value;

  function changeText(typedText) {
    const text = isIsoDate(typedText)
      ? formatNumericDate(typedText)
      : insertDateSeparators(typedText);
    const nextValue = parseTypedDate(text) ?? text;
    setEdit({ text, value: nextValue });
    onChange(nextValue);
  }

  return (
    <Input
      icon={CalendarDays}
      placeholder={t('common.datePlaceholder')}
      inputMode="numeric"
      maxLength={10}
      value={edit?.value === value ? edit.text : formattedText}
      onChangeText={changeText}
      {...props}
    />
  );
}
