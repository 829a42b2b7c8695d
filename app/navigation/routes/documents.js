import { DocumentFormScreen } from '../../screens/documents/DocumentFormScreen';
import { DocumentPreviewScreen } from '../../screens/documents/DocumentPreviewScreen';
import { DocumentSetScreen } from '../../screens/documents/DocumentSetScreen';

export const documentsRoutes = [
  { name: 'DocumentForm', path: 'documents/form', getComponent: () => DocumentFormScreen },
  {
    name: 'DocumentSet',
    path: 'documents/sets/:documentSetId',
    getComponent: () => DocumentSetScreen,
  },
  {
    name: 'DocumentPreview',
    path: 'documents/sets/:documentSetId/:kind',
    getComponent: () => DocumentPreviewScreen,
  },
];
