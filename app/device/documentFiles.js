import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

const DIRECTORY_NAME = 'documents';
const PDF_TYPE = 'application/pdf';
// Android otherwise scales the text by the phone's font size setting.
const TEXT_ZOOM_PERCENT = 100;

// A write that began before a sign-out must not finish after it.
let erasureCount = 0;

function getFile(path) {
  return new File(Paths.document, DIRECTORY_NAME, path);
}

function prepareFile(path, initialErasureCount) {
  if (erasureCount !== initialErasureCount) {
    throw new Error('Private data was erased while the file was being produced.');
  }
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

/** The user's PDFs in app storage. Every `path` is relative to one private directory. */
export const documentFiles = {
  /** `pageSize` is `{ width, height }` in points. */
  async printToFile(path, { html, pageSize }) {
    const initialErasureCount = erasureCount;
    const { uri } = await Print.printToFileAsync({
      html,
      ...pageSize,
      textZoom: TEXT_ZOOM_PERCENT,
    });
    try {
      await new File(uri).move(prepareFile(path, initialErasureCount));
    } finally {
      deleteIfPresent(new File(uri));
    }
  },

  /** Writes the ArrayBuffer that `fetchContent()` resolves to. */
  async downloadFile(path, fetchContent) {
    const initialErasureCount = erasureCount;
    const content = await fetchContent();
    prepareFile(path, initialErasureCount).write(new Uint8Array(content));
  },

  hasFile: async (path) => getFile(path).exists,

  /** Resolves to a value for `FormData.append`. */
  async getUploadPart(path) {
    const { uri, name } = getFile(path);
    return { uri, name, type: PDF_TYPE };
  },

  shareFile: (path, { title }) =>
    Sharing.shareAsync(getFile(path).uri, {
      mimeType: PDF_TYPE,
      UTI: 'com.adobe.pdf',
      dialogTitle: title,
    }),

  async sendToPrinter(path, { pageSize }) {
    const orientation = pageSize.width > pageSize.height ? 'landscape' : 'portrait';
    try {
      await Print.printAsync({ uri: getFile(path).uri, orientation });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  async deleteDirectory(path) {
    deleteIfPresent(new Directory(Paths.document, DIRECTORY_NAME, path));
  },

  async erasePrivateData() {
    erasureCount += 1;
    deleteIfPresent(new Directory(Paths.document, DIRECTORY_NAME));
  },
};
