// Prints the text items of each page of a PDF as JSON. Jest cannot import pdf.js, an ES module.
import { readFileSync } from 'node:fs';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

const data = new Uint8Array(readFileSync(process.argv[2]));
const pdf = await getDocument({ data, verbosity: VerbosityLevel.ERRORS }).promise;
const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
  const page = await pdf.getPage(pageNumber);
  const { width, height } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent({ disableNormalization: true });
  pages.push(
    items
      .filter(({ str }) => str.trim() !== '')
      .map(({ str, transform }) => ({
        text: str,
        x: transform[4] / width,
        y: 1 - transform[5] / height,
      })),
  );
}
console.log(JSON.stringify(pages));
