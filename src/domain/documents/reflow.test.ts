import fc from 'fast-check';
import { createPages } from '@test/documents/createTextFile';
import {
  createLineAt,
  createPage,
  createProsePage,
  LEFT,
  setParagraphs,
  setTable,
} from '@test/documents/pageBuilder';
import { readFlow } from '@test/documents/readFlow';
import { extendWindow } from './pageWindow';
import { getLocationOffset, getOffsetLocation, reflowPages } from './reflow';

const MARKERS = ['', 'Art. 5º ', '§ 1º ', 'IV - ', '(a) ', '(2) ', 'B117.19 ', 'Seção VI ', '• '];

const paragraphArbitrary = fc.record({
  marker: fc.constantFrom(...MARKERS),
  lineLengths: fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1, maxLength: 4 }),
  ending: fc.constantFrom('', '.', ':', '; e'),
  isCapitalised: fc.boolean(),
});
const pageArbitrary = fc.record({
  paragraphs: fc.array(paragraphArbitrary, { minLength: 1, maxLength: 5 }),
  tableSize: fc.option(fc.tuple(fc.integer({ min: 2, max: 4 }), fc.integer({ min: 2, max: 5 }))),
  isRuled: fc.boolean(),
  /** The index of a line that is drawn before the others, as one that ends in a link is. */
  earlyLineIndex: fc.nat(),
});

/** Sets the pages with words that are all different, and returns those in their true order. */
function setDocument(pageSpecs) {
  let wordCount = 0;
  const createWords = (count, initial = 'p') =>
    Array.from({ length: count }, () => `${initial}${wordCount++}`).join(' ');
  const expectedWords = [];
  const pages = pageSpecs.map(({ paragraphs, tableSize, isRuled, earlyLineIndex }, pageIndex) => {
    const texts = paragraphs.map(
      ({ marker, lineLengths, ending, isCapitalised }) =>
        marker +
        lineLengths.map((length) => createWords(length, isCapitalised ? 'Pa' : 'pa')).join('\n') +
        ending,
    );
    const prose = setParagraphs(texts, 170);
    const [rowCount, columnCount] = tableSize ?? [];
    const table = tableSize
      ? setTable(
          Array.from({ length: rowCount }, () =>
            Array.from({ length: columnCount }, () => createWords(1)),
          ),
          520,
        )
      : { lines: [], rules: [] };
    expectedWords.push(...[...prose, ...table.lines].flatMap((line) => line.text.split(' ')));
    const earlyLines = prose.splice(earlyLineIndex % prose.length, 1);
    const footer = createLineAt(LEFT, 770, `Página ${pageIndex + 1} de ${pageSpecs.length}`);
    return createPage([footer, ...earlyLines, ...prose, ...table.lines], {
      rules: isRuled ? table.rules : [],
    });
  });
  return { pages, expectedWords };
}

it('loses, adds and reorders no word of a document', () => {
  fc.assert(
    fc.property(fc.array(pageArbitrary, { minLength: 1, maxLength: 4 }), (pageSpecs) => {
      const { pages, expectedWords } = setDocument(pageSpecs);

      const shownText = readFlow(createPages(pages)).flat(2).join(' ');

      expect(shownText.split(/\s+/)).toEqual(expectedWords);
    }),
    { seed: 15, numRuns: 300 },
  );
});

it('puts a notice in place of an image page', () => {
  expect(readFlow(createPages([['Capa.'], []]))).toEqual(['Capa.', { imagePage: 2 }]);
});

describe('scroll offsets', () => {
  const items = reflowPages(
    createPages([
      createProsePage('Um.', 'Uma frase que continua\nna linha seguinte.'),
      createProsePage('Fim.'),
    ]),
  );
  const heights = [30, 60, 30];

  it.each([
    [{ page: 1, lineIndex: 2 }, 60],
    [{ page: 2, lineIndex: 0 }, 90],
  ])('converts between %j and offset %i', (location, offset) => {
    expect([
      getLocationOffset(items, heights, location),
      getOffsetLocation(items, heights, offset),
    ]).toEqual([offset, location]);
  });
});

describe('extendWindow', () => {
  const pages = createPages(
    Array.from({ length: 30 }, (_page, i) => createProsePage(`Art. ${i}. Texto.`)),
  );

  it.each([
    ['keeps the window in its middle', [10, 14], 2000, [10, 14]],
    ['adds a page near the bottom', [10, 14], 4000, [10, 15]],
    ['adds a page near the top', [10, 14], 300, [9, 14]],
    ['drops a distant page from a long window', [10, 19], 9000, [11, 20]],
    ['adds no page after the last', [26, 30], 4000, [26, 30]],
  ])('%s', (_name, [firstPage, lastPage], offset, expected) => {
    const items = reflowPages(pages.slice(firstPage - 1, lastPage));
    const metrics = { items, heights: items.map(() => 1000), offset, viewportHeight: 600 };

    expect(Object.values(extendWindow({ firstPage, lastPage }, 30, metrics))).toEqual(expected);
  });
});
