import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../context/DeviceContext';
import { useToast } from '../context/ToastContext';
import { getDocumentPath } from '../pdf/files';
import { TEMPLATES } from '../pdf/templates';
import { ApiError } from '../services/apiClient';
import { downloadDocument } from '../services/documents';

/** A mutation over a document kind. A file made on another phone is downloaded first. */
function useFileAction(documentSet, { runAction, failureMessage }) {
  const { documentFiles } = useDevice();
  const toast = useToast();
  return useMutation({
    async mutationFn(kind) {
      const path = getDocumentPath(documentSet, kind);
      if (!(await documentFiles.hasFile(path))) {
        await documentFiles.downloadFile(path, () => downloadDocument(documentSet.id, kind));
      }
      await runAction(path, kind);
    },
    onError: (error) => toast.showError(error instanceof ApiError ? error : failureMessage),
  });
}

export function useShareDocument(documentSet) {
  const { t } = useTranslation();
  const { documentFiles } = useDevice();
  return useFileAction(documentSet, {
    runAction: (path, kind) =>
      documentFiles.shareFile(path, { title: t(`documents.kinds.${kind}.title`) }),
    failureMessage: t('documents.shareFailed'),
  });
}

export function usePrintDocument(documentSet) {
  const { t } = useTranslation();
  const { documentFiles } = useDevice();
  return useFileAction(documentSet, {
    runAction: (path, kind) =>
      documentFiles.sendToPrinter(path, { pageSize: TEMPLATES[kind].pageSize }),
    failureMessage: t('documents.printFailed'),
  });
}
