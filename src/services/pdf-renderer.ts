export type PageSize = { widthPt: number; heightPt: number };

export type PdfRequest = {
  html: string;
  fileName: string;
  pageSize: PageSize;
  /** Applies on iOS. Android reads the `@page` margin in `html`, so pass the same value in both. */
  marginPt: number;
};

export type PdfRenderer = {
  /** Returns the URI of the PDF in the cache directory. Has no timeout; call it one at a time. */
  renderPdf: (request: PdfRequest) => Promise<string>;
};
