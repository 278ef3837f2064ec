import type { QuarterTurns } from '@/models/documentText';

/** Text further than this from a quarter turn, such as a diagonal watermark, has no line. */
const MAX_SKEW_TURNS = 15 / 90;
/** A run narrower than its glyphs, or this much wider per space, was scaled, not justified. */
const MAX_SPACE_STRETCH_EM = 1;

/** A string that pdf.js reports at one position, in points on the displayed page. */
export interface TextRun {
  text: string;
  /** Maps text space to the displayed page, whose y axis points down. */
  transform: readonly number[];
  length: number;
  /** Returns the width in em. */
  getCharacterWidth(character: string): number;
}

/** Text without whitespace. Its coordinates are rotated so that it reads left to right. */
export interface TextFragment {
  text: string;
  turns: QuarterTurns;
  start: number;
  end: number;
  baseline: number;
  fontSize: number;
  followsSpace: boolean;
}

/** Rotates a point about the origin by clockwise quarter turns, on a page whose y points down. */
export function rotatePoint(x: number, y: number, turns: number): [number, number] {
  return turns === 0 ? [x, y] : rotatePoint(-y, x, turns - 1);
}

function isWhitespace(token: string): boolean {
  return token.trim() === '';
}

/** Returns the length of each token, such that together they fill the run. */
function measureTokens(run: TextRun, tokens: readonly string[], emLength: number): number[] {
  const lengths = tokens.map(
    (token) => emLength * [...token].reduce((sum, glyph) => sum + run.getCharacterWidth(glyph), 0),
  );
  const naturalLength = lengths.reduce((sum, length) => sum + length, 0);
  const stretch = (run.length - naturalLength) / tokens.filter(isWhitespace).length;
  const isJustified = stretch > 0 && stretch < MAX_SPACE_STRETCH_EM * emLength;
  return tokens.map((token, index) => {
    const length = lengths[index] ?? 0;
    if (isJustified) return isWhitespace(token) ? length + stretch : length;
    return naturalLength > 0 ? (length * run.length) / naturalLength : 0;
  });
}

/** Splits the runs at whitespace and positions each piece. */
export function splitIntoFragments(runs: readonly TextRun[]): TextFragment[] {
  const fragments: TextFragment[] = [];
  let followsSpace = false;
  for (const run of runs) {
    const [a = 0, b = 0, c = 0, d = 0, x = 0, y = 0] = run.transform;
    const exactTurns = Math.atan2(b, a) / (Math.PI / 2);
    const fontSize = Math.hypot(c, d);
    if (fontSize === 0 || Math.abs(exactTurns - Math.round(exactTurns)) > MAX_SKEW_TURNS) continue;

    const turns = ((Math.round(exactTurns) + 4) % 4) as QuarterTurns;
    const [runStart, baseline] = rotatePoint(x, y, (4 - turns) % 4);
    const tokens = run.text.match(/\s+|\S+/g) ?? [];
    const lengths = measureTokens(run, tokens, Math.hypot(a, b));
    let start = runStart;
    tokens.forEach((text, index) => {
      const end = start + (lengths[index] ?? 0);
      if (!isWhitespace(text)) {
        fragments.push({ text, turns, start, end, baseline, fontSize, followsSpace });
      }
      followsSpace = isWhitespace(text);
      start = end;
    });
  }
  return fragments;
}
