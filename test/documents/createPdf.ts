import { deflateSync } from 'node:zlib';
import {
  concatTransformationMatrix,
  drawObject,
  PDFDocument,
  type PDFFont,
  PDFHexString,
  PDFName,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
  StandardFonts,
} from 'pdf-lib';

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
  return Buffer.from(await pdf.save({ addDefaultPage: false }));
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

/** Returns one page-sized grey image per entry, with a scanner's footer and any `stamp` as text. */
export function createScannedPdf(pages: { stamp?: string }[]): Promise<Buffer> {
  return drawPdf(pages.length, (page, _font, pageIndex) => {
    const { context } = page.doc;
    const imageFormat = {
      Subtype: 'Image',
      Width: 1,
      Height: 1,
      ColorSpace: 'DeviceGray',
      BitsPerComponent: 8,
    };
    const image = context.register(context.stream(Uint8Array.of(220), imageFormat));
    page.pushOperators(
      pushGraphicsState(),
      concatTransformationMatrix(PAGE_SIZE.width, 0, 0, PAGE_SIZE.height, 0, 0),
      drawObject(page.node.newXObject('Scan', image)),
      popGraphicsState(),
    );
    page.drawText('Digitalizado com CamScanner', { x: 380, y: 20 });
    page.drawText(pages[pageIndex]?.stamp ?? '', { x: MARGIN, y: 500 });
  });
}

/** Returns a PDF in which the content stream of page `damagedPage` is not Flate data. */
export function createPdfWithDamagedPage(pageCount: number, damagedPage: number): Promise<Buffer> {
  return drawPdf(pageCount, (page, _font, pageIndex) => {
    page.drawText(`Art. ${pageIndex + 1}. Texto.`, { x: MARGIN, y: 500 });
    if (pageIndex + 1 !== damagedPage) return;
    const { context } = page.doc;
    const stream = context.stream(Uint8Array.of(0x78, 0x9c, 0xff, 0xff, 0xff, 0xff), {
      Filter: 'FlateDecode',
    });
    page.node.set(PDFName.of('Contents'), context.register(stream));
  });
}

/** Returns a small PDF whose only content stream inflates to this many megabytes of spaces. */
export function createInflatingPdf(megabytes: number): Promise<Buffer> {
  return drawPdf(1, (page) => {
    const { context } = page.doc;
    const stream = context.stream(deflateSync(Buffer.alloc(megabytes * 2 ** 20, ' ')), {
      Filter: 'FlateDecode',
    });
    page.node.set(PDFName.of('Contents'), context.register(stream));
  });
}

/** Returns a PDF whose page tree refers to an absent object for page `missingPage`. */
export async function createPdfWithMissingPage(
  pageCount: number,
  missingPage: number,
): Promise<Buffer> {
  const pdf = await PDFDocument.load(await createPdfWithDamagedPage(pageCount, missingPage));
  pdf.context.delete(pdf.getPage(missingPage - 1).ref);
  return Buffer.from(await pdf.save({ updateFieldAppearances: false }));
}
