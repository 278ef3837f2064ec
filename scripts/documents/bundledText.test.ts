import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { readFlow } from '@test/documents/readFlow';
import { getBoundingRect } from '@/domain/documents/pageGeometry';
import { findMatches } from '@/domain/documents/search';
import { loadPages, openTextContent } from '@/domain/documents/textFile';
import { GENERATED_ASSETS_DIRECTORY, PROJECT_ROOT } from '../generatedAssets';
import { DOCUMENT_ASSETS_NAME, readCatalogue, readDocumentAsset } from './catalogue';

/** Fractions of a page's height. Every bundled document prints its headers and footers outside. */
const BODY = { top: 0.03, bottom: 0.965 };
const MAX_BASELINE_SHIFT = 0.007;
const PRINTED_ADDRESS = /\((?:\.\.\/|https:|pergamum\.)[^)]*\)[).,;]*/g;

const catalogue = readCatalogue();
const openText = ({ textFileName }) => openTextContent(readDocumentAsset(textFileName).toString());
/** Icon glyphs, and the dot between a heading's number and title, are not words. */
const removeSpacing = (text) => text.replace(/[\s\p{Co}·]/gu, '');
const sortCharacters = (text) => [...text].sort().join('');

/** Returns pdf.js's own text items, without the app's extractor. */
function readItems({ fileName }) {
  const script = path.join(PROJECT_ROOT, 'test/documents/printTextItems.mjs');
  const pdfPath = path.join(GENERATED_ASSETS_DIRECTORY, DOCUMENT_ASSETS_NAME, fileName);
  const output = execFileSync(process.execPath, [script, pdfPath], {
    maxBuffer: 2 ** 26,
  }).toString();
  return JSON.parse(output.trim().split('\n').at(-1));
}

/** Joins items from top to bottom and left to right, which is how these one-column documents read. */
function joinByPosition(items) {
  const rows = [];
  for (const item of [...items].sort((a, b) => a.y - b.y)) {
    if (item.y - rows.at(-1)?.[0].y < MAX_BASELINE_SHIFT) rows.at(-1).push(item);
    else rows.push([item]);
  }
  return removeSpacing(
    rows.flatMap((row) => row.sort((a, b) => a.x - b.x).map(({ text }) => text)).join(''),
  );
}

/** Returns each page's body items inside and outside its tables. */
function partitionItems(items, page) {
  const getRect = (lines) => getBoundingRect(lines.map((line) => line.rect));
  const isWithin = (item, { y, h }) => item.y > y && item.y < y + h;
  const tables = page.blocks
    .filter((block) => block.kind === 'table')
    .map(({ startLine, endLine }) => getRect(page.lines.slice(startLine, endLine)));
  // A continued table's repeated header stands above its first row.
  const top =
    page.blocks[0]?.kind === 'table' && page.blocks[0].isContinuation ? tables[0].y : BODY.top;
  const bodyItems = items.filter(({ y }) => y > top && y < BODY.bottom);
  const tableItems = bodyItems.filter((item) => tables.some((rect) => isWithin(item, rect)));
  return { tableItems, proseItems: bodyItems.filter((item) => !tableItems.includes(item)) };
}

// Without the official PDFs, this covers the guide. A title page has text side by side, so it is left out.
describe.each(catalogue)('the text mode of $id', (document) => {
  let flow;
  let partitions;

  beforeAll(async () => {
    const pages = await loadPages(await openText(document), 2);
    const items = readItems(document);
    flow = readFlow(pages);
    partitions = pages.map((page) => partitionItems(items[page.number - 1], page));
  }, 120_000);

  it('loses, adds and reorders no character of its paragraphs', () => {
    const expected = partitions
      .map(({ proseItems }) => joinByPosition(proseItems))
      .join('')
      .replace(PRINTED_ADDRESS, '');

    const shown = removeSpacing(flow.filter((item) => typeof item === 'string').join(''));

    // Split into sentences, so that a failure shows where the texts differ.
    expect(shown.split('.')).toEqual(expected.split('.'));
  });

  it('loses and adds no character of its tables', () => {
    const expected = removeSpacing(
      partitions.flatMap(({ tableItems }) => tableItems.map(({ text }) => text)).join(''),
    ).replace(PRINTED_ADDRESS, '');

    const shown = removeSpacing(flow.filter(Array.isArray).flat(2).join(''));

    expect(sortCharacters(shown)).toBe(sortCharacters(expected));
  });
});

for (const [documentId, query, expected] of [
  ['rbac-135', 'transportando passageiros em operação off-shore', { isRevoked: false }],
  ['lei-7565', 'privativa de titulares de licenças', { isRevoked: true }],
  ['lei-13475', '13475', { page: 1 }],
  ['rbac-117', 'tabela b1', { page: 29 }],
]) {
  const document = catalogue.find(({ id, edition }) => id === documentId && edition);
  if (!document) continue;
  it(`finds "${query}" in ${documentId}`, async () => {
    const matches = findMatches(await (await openText(document)).loadSearchPages(), query);

    expect(matches).toContainEqual(expect.objectContaining(expected));
  });
}
