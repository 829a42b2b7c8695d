import { createContext, use, useEffect, useId, useState } from 'react';

const SheetIdsContext = createContext([]);
const SetSheetIdsContext = createContext(null);

/** Holds the ids of the sheets on screen, from bottom to top. */
export function SheetStackProvider({ children }) {
  const [sheetIds, setSheetIds] = useState([]);
  return (
    <SetSheetIdsContext value={setSheetIds}>
      <SheetIdsContext value={sheetIds}>{children}</SheetIdsContext>
    </SetSheetIdsContext>
  );
}

export function useHasOpenSheet() {
  return use(SheetIdsContext).length > 0;
}

/** Keeps the caller on the stack while it is mounted. `isCovered` is true under a later sheet. */
export function useSheetLayer() {
  const id = useId();
  const sheetIds = use(SheetIdsContext);
  const setSheetIds = use(SetSheetIdsContext);

  useEffect(() => {
    setSheetIds((ids) => [...ids, id]);
    return () => setSheetIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setSheetIds]);

  return { isCovered: sheetIds.slice(0, -1).includes(id) };
}
