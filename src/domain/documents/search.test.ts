import fc from 'fast-check';
import { createTextIndex } from '@test/documents/createTextIndex';
import { findMatches, getExcerpt, getMatchRects } from './search';

function findMatchedWords(lines, query) {
  const index = createTextIndex([lines]);
  return findMatches(index, query).map((match) => getExcerpt(index, match).match);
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
    ['extra spaces in the query', ['tempo de voo'], '  tempo   de ', 'tempo de'],
  ])('ignores %s', (_name, lines, query, expected) => {
    expect(findMatchedWords(lines, query)).toEqual([expected]);
  });

  it.each([
    ['across two words', ['para todos'], 'ato'],
    ['a different number', ['13,475 ou 13 475 ou 130475'], '13.475'],
    ['a one-letter query', ['a jornada'], 'a'],
    ['a query of punctuation', ['(a) jornada'], '.*('],
  ])('does not match %s', (_name, lines, query) => {
    expect(findMatchedWords(lines, query)).toEqual([]);
  });

  it('returns every occurrence in page order', () => {
    const index = createTextIndex([['voo e voo'], ['nada'], ['voos']]);

    expect(findMatches(index, 'voo').map((match) => match.page)).toEqual([1, 1, 3]);
  });

  it('accepts any query', () => {
    const index = createTextIndex([['Art. 37. (onze) horas']]);

    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (query) =>
        findMatches(index, query).every(({ start, end }) => start < end),
      ),
    );
  });
});

describe('getMatchRects', () => {
  it('returns the matched words of each line', () => {
    const index = createTextIndex([['aaaaa bbbb', 'cccc ddddd']]);

    const rects = getMatchRects(index, findMatches(index, 'bb cc')[0]);

    expect(rects).toEqual([
      { x: expect.closeTo(0.58), y: 0.1, w: expect.closeTo(0.32), h: 0.02 },
      { x: 0.1, y: 0.2, w: expect.closeTo(0.32), h: 0.02 },
    ]);
  });
});

describe('getExcerpt', () => {
  it('returns the original words around the match', () => {
    const index = createTextIndex([['um dois três quatro cinco seis', 'Sete, oito.']]);

    expect(getExcerpt(index, findMatches(index, 'sete')[0])).toEqual({
      before: 'dois três quatro cinco seis',
      match: 'Sete,',
      after: 'oito.',
    });
  });
});
