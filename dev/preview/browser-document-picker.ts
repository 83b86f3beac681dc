import type { DocumentPicker, PickedDocument } from '@/services/document-picker';

export const browserDocumentPicker: DocumentPicker = {
  pickDocument: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? toPickedDocument(file) : null);
      };
      input.click();
    }),
};

function toPickedDocument(file: File): PickedDocument {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
