export type PickedDocument = {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
};

export type DocumentPicker = {
  /** Offers files of every type. Resolves to null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
};
