import type { Files } from '@/services/files';
import type { PdfRenderer, PdfRequest } from '@/services/pdf-renderer';
import type { SharedFileType, ShareSheet } from '@/services/share-sheet';

/** For a PDF, `text` is the HTML that it was rendered from. */
export type CachedFile = { fileName: string; text: string };
export type SharedFile = CachedFile & { fileType: SharedFileType };

export type FakeFileServices = {
  files: Files & { filesByUri: Map<string, CachedFile> };
  pdfRenderer: PdfRenderer & { requests: PdfRequest[] };
  shareSheet: ShareSheet & { sharedFiles: SharedFile[]; sharedTexts: string[] };
};

/** The three services share one in-memory cache directory. */
export function createFakeFileServices(): FakeFileServices {
  const filesByUri = new Map<string, CachedFile>();
  const requests: PdfRequest[] = [];
  const sharedFiles: SharedFile[] = [];
  const sharedTexts: string[] = [];

  function cacheFile(fileName: string, text: string): string {
    const fileUri = `file:///cache/${fileName}`;
    filesByUri.set(fileUri, { fileName, text });
    return fileUri;
  }

  return {
    files: {
      filesByUri,
      writeTextFile: async (fileName, textParts) => cacheFile(fileName, textParts.join('')),
      deleteCachedFiles: async () => filesByUri.clear(),
    },
    pdfRenderer: {
      requests,
      renderPdf: async (request) => {
        requests.push(request);
        return cacheFile(request.fileName, request.html);
      },
    },
    shareSheet: {
      sharedFiles,
      sharedTexts,
      shareFile: async (fileUri, fileType) => {
        const file = filesByUri.get(fileUri);
        if (!file) throw new Error(`No cached file at fileUri "${fileUri}"`);
        sharedFiles.push({ ...file, fileType });
      },
      shareText: async (text) => {
        sharedTexts.push(text);
      },
    },
  };
}
