// Prints, as JSON, the text lines that pdf.js extracts from the PDF on standard input. It runs as
// a child process because pdf.js is an ES module, which Jest's CommonJS runtime cannot load.
import { buffer } from 'node:stream/consumers';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

const data = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocument({ data, verbosity: VerbosityLevel.ERRORS }).promise;
const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent({ disableNormalization: true });
  const text = items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join('');
  pages.push(text.split('\n'));
}
process.stdout.write(JSON.stringify(pages));
