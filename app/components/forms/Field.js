import { use, useRef } from 'react';
import { useController } from 'react-hook-form';

import { ScrollToViewContext } from '../../hooks/scrollToView';
import { getFieldErrorText } from '../../i18n/errorText';
import { Caption, Column, Text } from '../base';

/**
 * Binds one form value to its label, hint and error, and scrolls into view when it is the
 * form's first invalid field. `children` receives `{ value, onChange, onBlur, hasError }`.
 */
export function Field({ control, name, label, hint, align, flex, children }) {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref: registerField } = field;
  const scrollToView = use(ScrollToViewContext);
  const containerRef = useRef(null);

  function attachContainer(container) {
    containerRef.current = container;
    registerField({ focus: () => containerRef.current && scrollToView?.(containerRef.current) });
  }

  return (
    <Column ref={attachContainer} collapsable={false} gap="xs" flex={flex}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children({ value, onChange, onBlur, hasError: fieldState.invalid })}
      {fieldState.error ? (
        <Caption role="alert" aria-live="polite" color="error" align={align}>
          {getFieldErrorText(fieldState.error)}
        </Caption>
      ) : (
        Boolean(hint) && <Caption align={align}>{hint}</Caption>
      )}
    </Column>
  );
}
