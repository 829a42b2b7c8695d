import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { documentFiles } from '../../app/device/documentFiles';
import { getDocumentPath, printDocumentSet } from '../../app/pdf/files';
import { DOCUMENT_KINDS } from '../../app/pdf/templates';
import { DOCUMENT_SET } from '../fixtures/documents';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(), printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const SALE_CONTRACT_PATH = getDocumentPath(DOCUMENT_SET, 'sale_contract');
const PORTRAIT = { pageSize: { width: 612, height: 792 } };

async function printToCache({ html }) {
  const file = new File(Paths.cache, 'printed.pdf');
  file.write(html.match(/<title>(.*)<\/title>/)[1]);
  return { uri: file.uri };
}

beforeEach(async () => {
  await documentFiles.erasePrivateData();
  jest.clearAllMocks();
  Print.printToFileAsync.mockImplementation(printToCache);
});

test('prints, names and shares three files', async () => {
  await printDocumentSet(documentFiles, DOCUMENT_SET);
  for (const kind of DOCUMENT_KINDS) {
    await documentFiles.shareFile(getDocumentPath(DOCUMENT_SET, kind), { title: kind });
  }

  const sharedFiles = Sharing.shareAsync.mock.calls.map(([uri, { mimeType }]) => {
    const file = new File(uri);
    return [file.name, mimeType, file.textSync()];
  });
  expect(sharedFiles).toEqual([
    [
      'Compraventa-JKL427.pdf',
      'application/pdf',
      'Contrato de compraventa de vehículo automotor JKL427',
    ],
    ['Traspaso-JKL427.pdf', 'application/pdf', 'Formulario de traspaso JKL427'],
    ['Mandato-JKL427.pdf', 'application/pdf', 'Contrato de mandato JKL427'],
  ]);
});

test('prints only the transfer form in landscape', async () => {
  await printDocumentSet(documentFiles, DOCUMENT_SET);

  const sizes = Print.printToFileAsync.mock.calls.map(
    ([{ width, height }]) => `${width}x${height}`,
  );
  expect(sizes).toEqual(['612x792', '792x612', '612x792']);
});

test('leaves no file when the second print fails', async () => {
  Print.printToFileAsync.mockImplementationOnce(printToCache);
  Print.printToFileAsync.mockRejectedValueOnce(new Error('No space left.'));

  await expect(printDocumentSet(documentFiles, DOCUMENT_SET)).rejects.toThrow('No space left.');

  expect(await documentFiles.hasFile(SALE_CONTRACT_PATH)).toBe(false);
});

test('erasing private data deletes the PDFs', async () => {
  await printDocumentSet(documentFiles, DOCUMENT_SET);

  await documentFiles.erasePrivateData();

  expect(await documentFiles.hasFile(SALE_CONTRACT_PATH)).toBe(false);
});

test('a print that finishes after an erasure leaves nothing', async () => {
  Print.printToFileAsync.mockImplementationOnce(async (options) => {
    await documentFiles.erasePrivateData();
    return printToCache(options);
  });

  await expect(printDocumentSet(documentFiles, DOCUMENT_SET)).rejects.toThrow('erased');

  expect(new Directory(Paths.document, 'documents').exists).toBe(false);
  expect(new File(Paths.cache, 'printed.pdf').exists).toBe(false);
});

test('a downloaded file becomes an upload part with the same bytes', async () => {
  await documentFiles.downloadFile(SALE_CONTRACT_PATH, async () => Uint8Array.of(37, 80).buffer);

  const { uri } = await documentFiles.getUploadPart(SALE_CONTRACT_PATH);

  expect([...new File(uri).bytesSync()]).toEqual([37, 80]);
});

test('closing the print dialog is not an error', async () => {
  Print.printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(documentFiles.sendToPrinter(SALE_CONTRACT_PATH, PORTRAIT)).resolves.toBeUndefined();
});

test('a printer failure is reported', async () => {
  Print.printAsync.mockRejectedValueOnce(new Error('No printer.'));

  await expect(documentFiles.sendToPrinter(SALE_CONTRACT_PATH, PORTRAIT)).rejects.toThrow(
    'No printer.',
  );
});
