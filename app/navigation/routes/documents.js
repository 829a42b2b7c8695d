import { DocumentFormScreen } from '../../screens/documents/DocumentFormScreen';
import { DocumentPreviewScreen } from '../../screens/documents/DocumentPreviewScreen';
import { DocumentSetScreen } from '../../screens/documents/DocumentSetScreen';

export const documentsRoutes = [
  { name: 'DocumentForm', path: 'documents/form', component: DocumentFormScreen },
  { name: 'DocumentSet', path: 'documents/sets/:documentSetId', component: DocumentSetScreen },
  {
    name: 'DocumentPreview',
    path: 'documents/sets/:documentSetId/:kind',
    component: DocumentPreviewScreen,
  },
];
