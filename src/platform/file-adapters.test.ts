import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import BlobUtil from 'react-native-blob-util';

import { nativeDocumentPicker } from './native-document-picker';
import { nativeFiles } from './native-files';
import { nativePdfRenderer } from './native-pdf-renderer';
import { nativeShareSheet } from './native-share-sheet';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///app%20cache/Print/random.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/app cache' },
    exists: async () => true,
    unlink: jest.fn(),
    writeFile: jest.fn(),
    appendFile: jest.fn(),
    mv: jest.fn(),
  },
}));

const PDF_REQUEST = {
  html: '<p>',
  fileName: 'log.pdf',
  pageSize: { widthPt: 595, heightPt: 842 },
  marginPt: 48,
};

beforeEach(() => jest.clearAllMocks());

test('text is written to a plain path as base64 of its UTF-8 bytes, with the byte order mark', async () => {
  await nativeFiles.writeTextFile('log.csv', ['\uFEFF', 'é']);

  expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith(
    '/app cache/exports/log.csv',
    '77u/',
    'base64',
  );
  expect(BlobUtil.fs.appendFile).toHaveBeenCalledWith(
    '/app cache/exports/log.csv',
    'w6k=',
    'base64',
  );
});

test('a written file is returned as an encoded file URI', async () => {
  expect(await nativeFiles.writeTextFile('log.csv', ['a'])).toBe(
    'file:///app%20cache/exports/log.csv',
  );
});

test('deleting cached files covers exports, print output and picked files', async () => {
  await nativeFiles.deleteCachedFiles();

  expect(BlobUtil.fs.unlink.mock.calls.flat()).toEqual([
    '/app cache/exports',
    '/app cache/Print',
    '/app cache/DocumentPicker',
  ]);
});

test('a PDF is printed with its page size and margins in points', async () => {
  await nativePdfRenderer.renderPdf(PDF_REQUEST);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    textZoom: 100,
    width: 595,
    height: 842,
    margins: { top: 48, right: 48, bottom: 48, left: 48 },
  });
});

test('a PDF replaces an earlier file of the same name', async () => {
  await nativePdfRenderer.renderPdf(PDF_REQUEST);

  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/app cache/exports/log.pdf');
  expect(BlobUtil.fs.mv).toHaveBeenCalledWith(
    '/app cache/Print/random.pdf',
    '/app cache/exports/log.pdf',
  );
});

test('a shared file has the MIME type and the UTI of its extension', async () => {
  await nativeShareSheet.shareFile('file:///log.csv', 'csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///log.csv', {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

test('the document picker offers every type and reports a cancel as null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocumentPicker.pickDocument()).toBeNull();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});
