import type * as Pdfjs from 'pdfjs-dist';
import { type ReactElement, useEffect, useRef } from 'react';
import { expoBundledAssets } from '@/adapters/documents/expoBundledAssets';
import { EXTRACTOR_PAGE_FILE_NAME } from '@/constants/documents';
import type { PdfPageViewProps } from '@/services/documents/documentAdapters';
import { previewFileStore, readBlob } from './previewFileStore';

declare const pdfjsLib: typeof Pdfjs;

let pdfjsLoad: Promise<void> | undefined;
let openedFile: { uri: string; pdf: Promise<Pdfjs.PDFDocumentProxy> } | undefined;

/** Takes pdf.js from the extractor page's script, which keeps it out of Metro's bundle. */
async function loadPdfjs(): Promise<void> {
  const uri = await expoBundledAssets.resolveUri(EXTRACTOR_PAGE_FILE_NAME);
  const page = new DOMParser().parseFromString(await previewFileStore.readText(uri), 'text/html');
  const script = document.createElement('script');
  script.text = page.scripts[0]?.text ?? '';
  document.head.append(script);
}

async function openPdf(uri: string): Promise<Pdfjs.PDFDocumentProxy> {
  await (pdfjsLoad ??= loadPdfjs());
  const data = await (await readBlob(uri)).arrayBuffer();
  const verbosity = pdfjsLib.VerbosityLevel.ERRORS;
  return pdfjsLib.getDocument({ data, isEvalSupported: false, verbosity }).promise;
}

async function drawPage(canvas: HTMLCanvasElement, uri: string, pageNumber: number): Promise<void> {
  if (openedFile?.uri !== uri) openedFile = { uri, pdf: openPdf(uri) };
  const page = await (await openedFile.pdf).getPage(pageNumber);
  const viewport = page.getViewport({ scale: canvas.width / page.getViewport({ scale: 1 }).width });
  const canvasContext = canvas.getContext('2d');
  if (!canvasContext) throw new Error('The canvas has no 2d context');
  await page.render({ canvasContext, viewport }).promise;
  canvas.dataset.drawnPage = String(pageNumber);
}

/** Draws the real page with pdf.js, where the phone uses react-native-pdf. */
export function CanvasPdfPageView({
  uri,
  page,
  width,
  height,
  onError,
}: PdfPageViewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    if (!canvasRef.current) return;
    drawPage(canvasRef.current, uri, page).catch(() => {
      openedFile = undefined;
      onError();
    });
  }, [uri, page, onError]);

  return (
    <canvas
      ref={canvasRef}
      width={Math.round(width * devicePixelRatio)}
      height={Math.round(height * devicePixelRatio)}
      style={{ width, height }}
    />
  );
}
