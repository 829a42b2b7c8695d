import Calculator from 'lucide-react-native/icons/calculator';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Caption,
  Column,
  Heading,
  ListGroup,
  ListRow,
  Notice,
  PlateBadge,
  Row,
} from '../../components/base';
import { BackupRow } from '../../components/documents/BackupRow';
import { DocumentCard } from '../../components/documents/DocumentCard';
import { DocumentSetView } from '../../components/documents/DocumentSetView';
import { PrintSheet } from '../../components/documents/PrintSheet';
import { ConfirmSheet } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { useToast } from '../../context/ToastContext';
import { getVehicleTitle } from '../../domain/documents/documentSet';
import { formatPesos } from '../../domain/money';
import { getPlateVehicleType } from '../../domain/plate';
import { usePrintDocument } from '../../hooks/documentActions';
import { useDeleteDocumentSet } from '../../hooks/documents';
import { openRoute } from '../../navigation/openRoute';
import { DOCUMENT_KINDS } from '../../pdf/templates';

export function DocumentSetScreen({ navigation, route }) {
  return (
    <DocumentSetView documentSetId={route.params.documentSetId}>
      {(documentSet) => <DocumentSetContent documentSet={documentSet} navigation={navigation} />}
    </DocumentSetView>
  );
}

function DocumentSetContent({ documentSet, navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [openSheet, setOpenSheet] = useState(null);
  const printing = usePrintDocument(documentSet);
  const deleteSet = useDeleteDocumentSet(documentSet.id);
  const { id: documentSetId, details } = documentSet;
  const { plate, price, vehicle } = details;
  const closeSheet = () => setOpenSheet(null);

  function printDocument(kind) {
    closeSheet();
    printing.mutate(kind);
  }

  async function confirmDeletion() {
    await deleteSet();
    toast.showSuccess(t('documents.deleted'));
    openRoute(navigation, 'Documents');
  }

  return (
    <Screen
      title={t('common.tabs.Documents')}
      offlineMessage={t('documents.offlineSets')}
      footer={
        <Button
          icon={Printer}
          label={t('documents.print')}
          isLoading={printing.isPending}
          onPress={() => setOpenSheet('print')}
        />
      }
    >
      <Row>
        <Column flex={1}>
          <Heading>{t('documents.readyTitle')}</Heading>
          <Caption>{`${getVehicleTitle(vehicle)} · ${formatPesos(price)}`}</Caption>
        </Column>
        <PlateBadge plate={plate} />
      </Row>
      <Column gap="md">
        {DOCUMENT_KINDS.map((kind) => (
          <DocumentCard
            key={kind}
            documentSet={documentSet}
            kind={kind}
            onOpen={() => navigation.navigate('DocumentPreview', { documentSetId, kind })}
          />
        ))}
        <Notice tone="warning" icon={TriangleAlert} message={t('documents.filingDeadline')} />
      </Column>
      <ListGroup>
        <BackupRow documentSet={documentSet} />
        <ListRow
          icon={Calculator}
          title={t('documents.transferCost')}
          onPress={() =>
            navigation.navigate('TransferCost', { price, vehicleType: getPlateVehicleType(plate) })
          }
        />
        <ListRow
          icon={Pencil}
          title={t('documents.correct')}
          onPress={() => navigation.navigate('DocumentForm', { documentSetId })}
        />
        <ListRow
          icon={Trash}
          tone="error"
          title={t('documents.delete')}
          onPress={() => setOpenSheet('delete')}
        />
      </ListGroup>
      <Caption>{t('documents.disclaimer')}</Caption>

      {openSheet === 'print' && <PrintSheet onSelect={printDocument} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          isDestructive
          title={t('documents.deleteTitle', { plate })}
          message={t('documents.deleteMessage')}
          confirmLabel={t('documents.confirmDelete')}
          onConfirm={confirmDeletion}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
