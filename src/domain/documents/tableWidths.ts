import { sumValues } from '@/domain/sumValues';
import type { TableBlock } from '@/models/documentText';
import type { PageBlock } from './passage';

/** Upper bounds of Nunito's glyph widths, in em. */
const NARROW_GLYPH = /[.,:;()[\]|'ijlIrtf -]/g;
const WIDE_GLYPH = /[mwMW%]|\p{Lu}/gu;
const GLYPH_WIDTHS = { narrow: 0.38, regular: 0.61, wide: 0.86 };
/** A column of long text gets at least this many em, even if the table then scrolls. */
const MAX_TEXT_COLUMN_WIDTH = 11;
const CHARACTERS_PER_EXTRA_EM = 8;
/** A line this short, such as "13 (9,5)", wraps only if that lets the table fit. */
const MAX_FIGURE_LENGTH = 10;

function measureWord(word: string): number {
  const narrowCount = word.match(NARROW_GLYPH)?.length ?? 0;
  const wideCount = word.match(WIDE_GLYPH)?.length ?? 0;
  const regularCount = word.length - narrowCount - wideCount;
  const { narrow, regular, wide } = GLYPH_WIDTHS;
  return narrowCount * narrow + regularCount * regular + wideCount * wide;
}

export function getSpanWidth(
  widths: readonly number[],
  column: number,
  columnSpan: number,
): number {
  return sumValues(widths.slice(column, column + columnSpan));
}

type TableMetrics = Record<'fontSize' | 'padding' | 'availableWidth', number>;

/** Returns the widths at which no word, and no line of up to `unbrokenLength` characters, wraps. */
function measureColumns(
  parts: readonly PageBlock<TableBlock>[],
  { fontSize, padding }: TableMetrics,
  unbrokenLength: number,
): number[] {
  const cells = parts.flatMap(({ page, block }) =>
    block.rows.flat().map(({ column, columnSpan, startLine, endLine }) => {
      const words = page.lines
        .slice(startLine, endLine)
        .flatMap(({ text, addressWords }) =>
          text.length <= unbrokenLength
            ? text
            : text.split(' ').filter((_word, index) => !addressWords?.includes(index)),
        );
      const textWidth = Math.min(
        MAX_TEXT_COLUMN_WIDTH,
        words.join(' ').length / CHARACTERS_PER_EXTRA_EM,
      );
      const width = Math.max(textWidth, ...words.map(measureWord)) * fontSize + padding;
      return { column, columnSpan, width };
    }),
  );
  const widths = Array<number>(parts[0]?.block.columnCount ?? 0).fill(0);
  for (const { column, columnSpan, width } of cells.sort((a, b) => a.columnSpan - b.columnSpan)) {
    const shortfall = width - getSpanWidth(widths, column, columnSpan);
    if (shortfall > 0) widths[column] = (widths[column] ?? 0) + shortfall;
  }
  return widths;
}

/** Returns each column's width. Together they fill `availableWidth`, or exceed it if words must. */
export function getColumnWidths(
  parts: readonly PageBlock<TableBlock>[],
  metrics: TableMetrics,
): number[] {
  const { availableWidth } = metrics;
  const preferredWidths = measureColumns(parts, metrics, MAX_FIGURE_LENGTH);
  const minimumWidths = measureColumns(parts, metrics, 0);
  const fitsOnlyWrapped =
    sumValues(preferredWidths) > availableWidth && sumValues(minimumWidths) <= availableWidth;
  const widths = fitsOnlyWrapped ? minimumWidths : preferredWidths;
  const extraWidth = Math.max(0, availableWidth - sumValues(widths)) / widths.length;
  return widths.map((width) => width + extraWidth);
}
