import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SectionHeader } from '../base';
import { SortSheet } from './SortSheet';

/** Names the current ordering and opens the sheet that changes it. */
export function SortHeader({ ordering, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SectionHeader
        title={t(`explore.orderings.${ordering}`)}
        trailing={
          <Button
            variant="link"
            isCompact
            icon={ArrowUpDown}
            label={t('explore.sort')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <SortSheet ordering={ordering} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
