import { toByteArray } from 'base64-js';
import {
  getDocument,
  PDFDataRangeTransport,
  type PDFDocumentLoadingTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// Once loaded, pdf.js runs it on this thread: a phone's web view cannot start a worker from a file.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

const RANGE_BYTES = 256 * 1024;

export interface PdfSource {
  sizeBytes: number;
  /** Gives the bytes from `begin` up to `end`, in base64. */
  readRange: (begin: number, end: number) => Promise<string>;
  onFailure: () => void;
}

/** Reads only the parts of the file that the pages on show need. */
export function openPdf({ sizeBytes, readRange, onFailure }: PdfSource): PDFDocumentLoadingTask {
  const range = new PDFDataRangeTransport(sizeBytes, null);
  range.requestDataRange = (begin, end) => {
    readRange(begin, end)
      .then((base64) => range.onDataRange(begin, toByteArray(base64)))
      .catch(onFailure);
  };
  return getDocument({
    range,
    rangeChunkSize: RANGE_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
  });
}
