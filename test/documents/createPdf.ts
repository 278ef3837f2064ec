import { PDFDocument, type PDFFont, PDFHexString, type PDFPage, StandardFonts } from 'pdf-lib';

export const PAGE_SIZE = { width: 600, height: 800 };
export const FONT_SIZE = 14;
const MARGIN = 60;
const LINE_HEIGHT = 24;

type PageDrawer = (page: PDFPage, font: PDFFont, pageIndex: number) => void;

export async function drawPdf(pageCount: number, drawPage: PageDrawer): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const page = pdf.addPage([PAGE_SIZE.width, PAGE_SIZE.height]);
    page.setFont(font);
    page.setFontSize(FONT_SIZE);
    drawPage(page, font, pageIndex);
  }
  return Buffer.from(await pdf.save());
}

/** Returns a point on the line with index `lineIndex` of `createTextPdf`, in page fractions. */
export function getLinePoint(lineIndex: number) {
  const y = MARGIN + lineIndex * LINE_HEIGHT - FONT_SIZE / 3;
  return { x: (MARGIN + 30) / PAGE_SIZE.width, y: y / PAGE_SIZE.height };
}

/** Returns a PDF with these lines on each page. */
export function createTextPdf(pages: readonly (readonly string[])[]): Promise<Buffer> {
  return drawPdf(pages.length, (page, _font, pageIndex) => {
    pages[pageIndex]?.forEach((text, lineIndex) => {
      page.drawText(text, { x: MARGIN, y: PAGE_SIZE.height - MARGIN - lineIndex * LINE_HEIGHT });
    });
  });
}

/** Returns a PDF whose encryption dictionary the empty password does not open. */
export async function createPasswordProtectedPdf(): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  const hash = PDFHexString.of('ab'.repeat(32));
  const { trailerInfo } = pdf.context;
  trailerInfo.ID = pdf.context.obj([hash, hash]);
  trailerInfo.Encrypt = pdf.context.obj({
    Filter: 'Standard',
    V: 1,
    R: 2,
    P: -4,
    O: hash,
    U: hash,
  });
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}
