import { createPages, createTextFile } from '@test/documents/createTextFile';
import { createLineAt, createPage, createProsePage } from '@test/documents/pageBuilder';
import { loadPages, openTextContent, openTextFile } from './textFile';
import { serializeTextFile } from './textFileWriter';

const pages = [createProsePage('Linha "um", à noite ✈️.'), createProsePage('Art. 2º Fim.')];
const content = serializeTextFile(pages);
const SCANNER_FOOTER = createLineAt(400, 770, 'Digitalizado com CamScanner');

it('restores each laid-out page', async () => {
  expect(await loadPages(await openTextContent(content))).toEqual(createPages(pages));
});

it('is ASCII, so that a byte offset is a character offset', () => {
  expect(Buffer.byteLength(content)).toBe(content.length);
});

it('reads under 1% of a 1,000-page file to show one page', async () => {
  const manual = serializeTextFile(
    Array.from({ length: 1000 }, (_page, i) =>
      createProsePage(...Array(8).fill(`Art. ${i}. Texto.`)),
    ),
  );
  let readLength = 0;
  const file = await openTextFile(async (offset, length) => {
    readLength += length;
    return manual.slice(offset, offset + length);
  });

  await file.loadPage(700);

  expect(readLength / manual.length).toBeLessThan(0.01);
});

it('rejects a page that a truncation cut', async () => {
  const file = await openTextContent(content.slice(0, -5));

  await expect(file.loadPage(2)).rejects.toThrow(SyntaxError);
});

it('rejects another format version', async () => {
  await expect(openTextContent(content.replace('"version":2', '"version":3'))).rejects.toThrow(
    'version',
  );
});

it.each([
  ['no lines', createPage([])],
  ["only a scanner's footer", createPage([SCANNER_FOOTER], { hasPageImage: true })],
])('has no text when its page has %s', async (_name, page) => {
  expect(await createTextFile([page])).toMatchObject({ hasText: false, imagePages: [1] });
});

it('lists the scanned pages behind a typed cover', async () => {
  const scan = createPage([SCANNER_FOOTER], { hasPageImage: true });

  const file = await createTextFile([createProsePage('Acordo coletivo.'), scan, scan]);

  expect(file).toMatchObject({ hasText: true, imagePages: [2, 3] });
});

it('does not list a scanned page that has been through OCR', async () => {
  const page = { ...createProsePage(...Array(9).fill('Texto lido por OCR.')), hasPageImage: true };

  expect((await createTextFile([page])).imagePages).toEqual([]);
});
