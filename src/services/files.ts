export type Files = {
  /**
   * Writes `textParts` in order as one UTF-8 file in the cache directory and returns its URI.
   * Encodes one part at a time, so a large file in many parts does not block the interface.
   */
  writeTextFile: (fileName: string, textParts: readonly string[]) => Promise<string>;
  /** Deletes cached exports, print output and copies of picked files. */
  deleteCachedFiles: () => Promise<void>;
};
