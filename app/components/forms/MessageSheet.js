import { z } from 'zod/v3';

import { createTextSchema } from '../../domain/schemas';
import { useSheetForm } from '../../hooks/sheetForm';
import { Button, Chip, ChipRow } from '../base';
import { Sheet } from '../feedback';
import { RestoredDraftRow } from './RestoredDraftRow';
import { TextField } from './TextField';

const DEFAULT_MAX_LENGTH = 500;

/**
 * Asks for one text, awaits `onSubmit(text)` and closes. `name` is the API's field, whose errors
 * show under the input. A dismissed text returns when a sheet with the same `draftKey` opens.
 */
export function MessageSheet({
  title,
  name = 'text',
  draftKey,
  defaultText = '',
  maxLength = DEFAULT_MAX_LENGTH,
  label,
  hint,
  suggestions = [],
  submitLabel,
  isDestructive = false,
  onSubmit,
  onClose,
  children,
}) {
  const { control, ...form } = useSheetForm({
    draftKey,
    schema: z.object({ [name]: createTextSchema(maxLength) }),
    defaultValues: { [name]: defaultText },
  });

  const submitText = form.submitWith(async (values) => {
    await onSubmit(values[name]);
    form.deleteDraft();
    onClose();
  });

  function appendSuggestion(suggestion) {
    const text = `${form.getValues(name)} ${suggestion}`.trim();
    form.setValue(name, text, { shouldValidate: true });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <RestoredDraftRow form={form} />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => appendSuggestion(suggestion)}
            />
          ))}
        </ChipRow>
      )}
      <TextField control={control} name={name} label={label} hint={hint} multiline />
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={form.isSubmitting}
        onPress={submitText}
      />
    </Sheet>
  );
}
