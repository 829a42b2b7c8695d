/** Where a set's PDFs live, relative to the `documentFiles` adapter's directory. */
import { getVersion } from '../domain/documents/documentSet';
import { DOCUMENT_KINDS, TEMPLATES } from './templates';

export function getVersionDirectory(documentSet) {
  return `${documentSet.id}/${getVersion(documentSet)}`;
}

export function getDocumentPath(documentSet, kind) {
  const fileName = `${TEMPLATES[kind].fileStem}-${documentSet.details.plate}.pdf`;
  return `${getVersionDirectory(documentSet)}/${fileName}`;
}

/** Prints all three PDFs, or leaves none. One at a time, since each print opens a web view. */
export async function printDocumentSet(documentFiles, documentSet) {
  try {
    for (const kind of DOCUMENT_KINDS) {
      const { render, pageSize } = TEMPLATES[kind];
      const html = render(documentSet.details);
      await documentFiles.printToFile(getDocumentPath(documentSet, kind), { html, pageSize });
    }
  } catch (error) {
    await documentFiles.deleteDirectory(getVersionDirectory(documentSet));
    throw error;
  }
}
