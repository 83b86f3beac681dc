import type { Services } from '@/services/services';

/** Files are object URLs, and sharing downloads them. A PDF is its HTML, ready to print. */
export function createBrowserFileServices(): Pick<
  Services,
  'files' | 'pdfRenderer' | 'shareSheet'
> {
  const fileNamesByUri = new Map<string, string>();

  async function writeTextFile(fileName: string, textParts: readonly string[]): Promise<string> {
    const fileUri = URL.createObjectURL(new Blob([...textParts]));
    fileNamesByUri.set(fileUri, fileName);
    return fileUri;
  }

  async function downloadFile(fileUri: string): Promise<void> {
    const link = document.createElement('a');
    link.href = fileUri;
    link.download = fileNamesByUri.get(fileUri) ?? '';
    link.click();
  }

  return {
    files: {
      writeTextFile,
      deleteCachedFiles: async () => {
        for (const fileUri of fileNamesByUri.keys()) URL.revokeObjectURL(fileUri);
        fileNamesByUri.clear();
      },
    },
    pdfRenderer: {
      renderPdf: ({ html, fileName }) => writeTextFile(`${fileName}.html`, [html]),
    },
    shareSheet: {
      shareFile: downloadFile,
      shareText: async (text) => downloadFile(await writeTextFile('shared-text.txt', [text])),
    },
  };
}
