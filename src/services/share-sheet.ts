export type SharedFileType = 'csv' | 'pdf' | 'json';

/** Both calls resolve when the sheet closes, whether the user shared or cancelled. */
export type ShareSheet = {
  /** Rejects while another share sheet is open. */
  shareFile: (fileUri: string, fileType: SharedFileType) => Promise<void>;
  shareText: (text: string) => Promise<void>;
};
