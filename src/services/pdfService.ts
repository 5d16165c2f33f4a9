export type PdfDocument = {
  fileName: string;
  html: string;
  /** Page size in points, at 72 points per inch. */
  pageSize: { width: number; height: number };
  /** Margin on each side in points. iOS ignores the `@page` margin of `html` and needs it here. */
  pageMargin: number;
};

export type PdfService = {
  /** Renders `document` to a PDF file and opens the share sheet. */
  sharePdf(document: PdfDocument): Promise<void>;
};
