import type { ExtractedPage } from '@/models/documentText';
import { openPdf } from '../../pdf-extractor/openPdf';

export async function extractAllPages(pdfBytes: Uint8Array): Promise<ExtractedPage[]> {
  // pdf.js detaches the buffer that it is given, and refuses a Node Buffer.
  const pdf = await openPdf(new Uint8Array(pdfBytes));
  const pages: ExtractedPage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.pageCount; pageNumber++) {
    pages.push(await pdf.extractPage(pageNumber));
  }
  await pdf.close();
  return pages;
}
