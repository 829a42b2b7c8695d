import { z } from 'zod/v3';

import { createTextSchema } from '../../domain/schemas';
import { useValidatedForm } from '../../hooks/forms';
import { Button, Chip, ChipRow } from '../base';
import { Sheet } from '../feedback';
import { TextField } from './TextField';

const MAX_MESSAGE_LENGTH = 500;
const messageSchema = z.object({ text: createTextSchema(MAX_MESSAGE_LENGTH) });

/** Asks for one text, awaits `onSubmit(text)` and closes. Each of `suggestions` fills the field. */
export function MessageSheet({
  title,
  label,
  hint,
  suggestions = [],
  submitLabel,
  isDestructive = false,
  onSubmit,
  onClose,
  children,
}) {
  const { control, ...form } = useValidatedForm({
    schema: messageSchema,
    defaultValues: { text: '' },
  });

  const submitText = form.submitWith(async ({ text }) => {
    await onSubmit(text);
    onClose();
  });

  function appendSuggestion(suggestion) {
    const text = `${form.getValues('text')} ${suggestion}`.trim();
    form.setValue('text', text, { shouldValidate: true });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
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
      <TextField control={control} name="text" label={label} hint={hint} multiline />
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={form.isSubmitting}
        onPress={submitText}
      />
    </Sheet>
  );
}
