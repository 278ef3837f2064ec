import fc from 'fast-check';
import { createPages } from '@test/documents/createTextFile';
import {
  createLineAt,
  createPage,
  createProsePage,
  createRuleOver,
  setParagraphs,
} from '@test/documents/pageBuilder';
import { findMatches, getExcerpt, getMatchRects } from './search';
import { buildSearchPage, foldText } from './searchText';

const searchPages = (pages, query) => findMatches(pages.map(buildSearchPage), query);
const joinWords = (words) => words.map((word) => word.text).join(' ');

function findMatchedWords(lines, query) {
  const [page] = createPages([lines]);
  return searchPages([page], query).map((match) =>
    joinWords(getExcerpt(page, match).words.filter((word) => word.isMatch)),
  );
}

describe('findMatches', () => {
  it.each([
    ['case and accents', ['A TRIPULAÇÃO simples'], 'tripulacao', 'TRIPULAÇÃO'],
    ['accents in the query', ['a tripulacao'], 'Tripulação', 'tripulacao'],
    ['combining marks', ['ação'.normalize('NFD')], 'ação', 'ação'.normalize('NFD')],
    ['accents drawn as separate glyphs', ['o t´axi a´ereo'], 'táxi', 't´axi'],
    ['ligatures', ['o certiﬁcado'], 'certificado', 'certiﬁcado'],
    ['line breaks', ['hora da', 'apresentação'], 'da apresentacao', 'da apresentação'],
    ['hyphenation', ['a tripu-', 'lação'], 'tripulacao', 'tripu- lação'],
    ['a compound broken at its hyphen', ['o pós-', 'voo'], 'pós-voo', 'pós- voo'],
    ['a hyphen typed as a space', ['o pós-voo'], 'pos voo', 'pós-voo'],
    ['punctuation', ['no Art. 37. Aos'], 'art.37', 'Art. 37.'],
    ['a degree sign typed for an ordinal', ['o § 3º diz'], '§ 3°', '§ 3º'],
    ['a missing space after a section sign', ['o § 1º diz'], '§1º', '§ 1º'],
    ['a missing space before a percent sign', ['mais 25 % do'], '25%', '25 %'],
    ['an added space before a percent sign', ['mais 25% do'], '25 %', '25%'],
    ["a table number's missing point", ['a Tabela B.1 diz'], 'tabela b1', 'Tabela B.1'],
    ['a missing thousands point', ['a Lei 13.475/2017'], '13475', '13.475/2017'],
    ['an added thousands point', ['de 1000 horas'], '1.000', '1000'],
    ['extra spaces in the query', ['tempo de voo'], '  tempo   de ', 'tempo de'],
  ])('ignores %s', (_name, lines, query, expected) => {
    expect(findMatchedWords(lines, query)).toEqual([expected]);
  });

  it.each([
    ['across two words', ['para todos'], 'ato'],
    ['a different number', ['13,475 ou 13 475 ou 130475'], '13.475'],
    ['a decimal without its point', ['de 12.5 horas'], '125'],
    ['a one-letter query', ['a jornada'], 'a'],
    ['a query of punctuation', ['(a) jornada'], '.*('],
  ])('does not match %s', (_name, lines, query) => {
    expect(findMatchedWords(lines, query)).toEqual([]);
  });

  it('returns every occurrence in page order', () => {
    const pages = createPages([['voo e voo'], ['nada'], ['voos']]);

    expect(searchPages(pages, 'voo').map((match) => match.page)).toEqual([1, 1, 3]);
  });

  it('finds a phrase across a page break', () => {
    const pages = createPages([['os parâmetros de'], ['segurança de voo']]);

    expect(searchPages(pages, 'de segurança')).toMatchObject([
      { page: 1, start: 14, nextPageEnd: 9 },
    ]);
  });

  it('ranks revoked wording last', () => {
    const lines = setParagraphs(['Função privativa.', 'Outra privativa.']);
    const pages = createPages([createPage(lines, { rules: [createRuleOver(lines[0])] })]);

    expect(searchPages(pages, 'privativa')).toMatchObject([
      { start: 23, isRevoked: false },
      { start: 7, isRevoked: true },
    ]);
  });

  it('does not match a page header', () => {
    const pages = createPages(
      ['Lei 13.475.', 'Dois.', 'Três.'].map((text) =>
        createPage([createLineAt(300, 15, 'L13475'), createLineAt(50, 200, text)]),
      ),
    );

    expect(searchPages(pages, '13475').map((match) => match.page)).toEqual([1]);
  });

  it('finds any text, whatever its characters, when that text is the query', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'binary', maxLength: 8 }),
        fc.string(),
        (unicodeText, asciiText) => {
          const query = `voo ${unicodeText} ${asciiText}`;

          expect(
            findMatches([{ text: `o ${foldText(query)} `, revokedRanges: [] }], query)[0].start,
          ).toBe(2);
        },
      ),
      { seed: 15, numRuns: 500 },
    );
  });
});

it('normalises each distinct character once, not each word', () => {
  const normalize = jest.spyOn(String.prototype, 'normalize');

  buildSearchPage(createPages([Array(8).fill('ŝipo ŝipo ŝipo ĝis')])[0]);

  expect(normalize).toHaveBeenCalledTimes(2);
  normalize.mockRestore();
});

describe('getMatchRects', () => {
  it('returns the rest of a match on the next page', () => {
    const pages = createPages([['aaaaa bbbb'], ['cccc ddddd']]);

    const rects = getMatchRects(pages[1], searchPages(pages, 'bbbb cccc')[0]);

    expect(rects).toEqual([{ x: 0.1, y: 0.1, w: expect.closeTo(0.32), h: 0.02 }]);
  });

  it('returns the matched words of each line', () => {
    const [page] = createPages([['aaaaa bbbb', 'cccc ddddd']]);

    const rects = getMatchRects(page, searchPages([page], 'bb cc')[0]);

    expect(rects).toEqual([
      { x: expect.closeTo(0.58), y: 0.1, w: expect.closeTo(0.32), h: 0.02 },
      { x: 0.1, y: 0.2, w: expect.closeTo(0.32), h: 0.02 },
    ]);
  });
});

describe('getExcerpt', () => {
  const [page] = createPages([
    createProsePage('Art. 7º Um dois três quatro cinco seis\nsete, oito.', '§ 1º Nove.'),
  ]);
  const excerpt = getExcerpt(page, searchPages([page], 'sete')[0]);

  it('returns the original words around the match, to the end of its paragraph', () => {
    expect(joinWords(excerpt.words)).toBe('dois três quatro cinco seis sete, oito.');
  });

  it('names the article', () => {
    expect(excerpt.provisionName).toBe('Art. 7º');
  });
});
