import type { DocumentPicker, PickedDocument } from '@/services/document-picker';

export type FakeDocumentPicker = DocumentPicker & {
  /** Sets the result of the next `pickDocument` call. Without one, the user cancels. */
  enqueueDocument: (name: string, content: string | Uint8Array) => void;
};

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const documents: PickedDocument[] = [];
  return {
    enqueueDocument: (name, content) => {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      documents.push({ name, byteCount: bytes.length, readBytes: async () => bytes });
    },
    pickDocument: async () => documents.shift() ?? null,
  };
}
