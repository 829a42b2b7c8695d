import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';

import { DOCUMENT_KINDS } from '../../pdf/templates';
import { ListGroup, ListRow } from '../base';
import { Sheet } from '../feedback';

/** The system's print dialog takes one file at a time. */
export function PrintSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('documents.printTitle')} onClose={onClose}>
      <ListGroup>
        {DOCUMENT_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={Printer}
            title={t(`documents.kinds.${kind}.title`)}
            subtitle={t(`documents.kinds.${kind}.printHint`)}
            onPress={() => onSelect(kind)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
