import { createContext } from 'react';

import { useHasLargeText } from '../../design-system/largeText';
import { Row } from './Layout';

export const IsSizedByLabelContext = createContext(false);

/** Buttons side by side. With large text their labels size them, and they stack if they must. */
export function ButtonRow({ children }) {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="sm" align="stretch" wrap={hasLargeText}>
      <IsSizedByLabelContext value={hasLargeText}>{children}</IsSizedByLabelContext>
    </Row>
  );
}
