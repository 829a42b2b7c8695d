import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../components/base';
import { DocumentSetView } from '../../components/documents/DocumentSetView';
import { Screen } from '../../components/navigation';
import { useDevice } from '../../context/DeviceContext';
import { usePrintDocument, useShareDocument } from '../../hooks/documentActions';
import { DOCUMENT_KINDS, TEMPLATES } from '../../pdf/templates';

export function DocumentPreviewScreen({ route }) {
  const { documentSetId, kind } = route.params;
  // A link can name any kind.
  const shownKind = DOCUMENT_KINDS.includes(kind) ? kind : DOCUMENT_KINDS[0];
  return (
    <DocumentSetView documentSetId={documentSetId}>
      {(documentSet) => <DocumentPreview documentSet={documentSet} kind={shownKind} />}
    </DocumentSetView>
  );
}

function DocumentPreview({ documentSet, kind }) {
  const { t } = useTranslation();
  const { HtmlPreview } = useDevice();
  const sharing = useShareDocument(documentSet);
  const printing = usePrintDocument(documentSet);
  const { details } = documentSet;
  const html = useMemo(() => TEMPLATES[kind].render(details), [kind, details]);
  const title = t(`documents.kinds.${kind}.title`);

  return (
    <Screen
      title={title}
      offlineMessage={t('documents.offlineSets')}
      isScrollable={false}
      footer={
        <ButtonRow>
          <Button
            flex={1}
            variant="secondary"
            icon={Printer}
            label={t('documents.print')}
            isLoading={printing.isPending}
            onPress={() => printing.mutate(kind)}
          />
          <Button
            flex={1}
            icon={Share}
            label={t('documents.share')}
            isLoading={sharing.isPending}
            onPress={() => sharing.mutate(kind)}
          />
        </ButtonRow>
      }
    >
      <HtmlPreview html={html} title={title} />
    </Screen>
  );
}
