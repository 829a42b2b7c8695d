import { useState } from 'react';

import { applyWholeNumberEdit, formatWholeNumber, parseDecimal } from '../../domain/numbers';
import { Input } from './Input';

/** An input whose value is a number, null when empty, or NaN when its text is unreadable. */
export function NumberInput({
  value,
  onChange,
  onBlur,
  isDecimal = false,
  format = isDecimal ? formatTypedDecimal : formatWholeNumber,
  InputComponent = Input,
  ...props
}) {
  const [edit, setEdit] = useState(null);
  const formattedText = Number.isFinite(value) ? format(value) : '';
  const text = edit && Object.is(edit.value, value) ? edit.text : formattedText;

  function changeText(nextText) {
    const nextEdit = isDecimal
      ? { text: nextText, value: parseDecimal(nextText) }
      : applyWholeNumberEdit({ previousText: text, nextText, format });
    setEdit(nextEdit);
    onChange(nextEdit.value);
  }

  function finishEdit() {
    if (!Number.isNaN(value)) setEdit(null);
    onBlur?.();
  }

  return (
    <InputComponent
      inputMode={isDecimal ? 'decimal' : 'numeric'}
      maxLength={30}
      value={text}
      onChangeText={changeText}
      onBlur={finishEdit}
      {...props}
    />
  );
}

function formatTypedDecimal(value) {
  return String(value).replace('.', ',');
}
