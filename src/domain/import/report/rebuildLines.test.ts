import { rebuildLines } from './rebuildLines';

/** A word 8 points high, with 4 points to a character. */
const createWord = (text, x, y) => ({ text, x, y, width: 4 * text.length, height: 8 });
const createTimes = (y) => [createWord('10:00', 100, y), createWord('11:00', 200, y)];

describe('rebuildLines', () => {
  it('orders rows and words by position', () => {
    const words = [
      createWord('B', 0, 30.5),
      ...createTimes(30),
      ...createTimes(20),
      createWord('A', 0, 20),
    ];

    expect(rebuildLines(words.reverse())).toEqual(['A 10:00 11:00', 'B 10:00 11:00']);
  });

  it('reads a wrapped cell from top to bottom, although its second line starts further left', () => {
    const words = [
      createWord('LA1/270227/', 10, 16),
      createWord('JJCP320-LONGER', 4, 24),
      ...createTimes(20),
    ];

    expect(rebuildLines(words)).toEqual(['LA1/270227/ JJCP320-LONGER 10:00 11:00']);
  });

  it('keeps the column titles and the legend out of the rows that they touch', () => {
    const words = [createWord('Date', 0, 11), ...createTimes(20), createWord('LEGEND', 0, 29)];

    expect(rebuildLines(words)).toEqual(['Date', '10:00 11:00', 'LEGEND']);
  });
});
