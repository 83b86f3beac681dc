/** A local log of bounded size. It never leaves the device. */
export type DiagnosticLog = {
  /**
   * Never throws. `message` must hold no entry text. Only the name of `error` is recorded,
   * because an error's message can quote the data that caused it.
   */
  recordEvent: (message: string, error?: unknown) => void;
  clearEvents: () => void;
};
