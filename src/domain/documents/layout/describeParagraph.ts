import type { Heading, LineRange, ParagraphBlock, TextLine } from '@/models/documentText';
import { getHeight } from './boxes';
import { type Marker, parseMarker, TITLE_LEVEL } from './markers';
import { endsSentence, type Paragraph } from './paragraphs';

const MAX_HEADING_WORD_COUNT = 30;
const MAX_SUBHEADING_WORD_COUNT = 14;
const MAX_TITLE_LENGTH = 90;
const MIN_TITLE_SIZE_RATIO = 1.2;
/** A letter that is also a Roman numeral. */
const AMBIGUOUS_MARKER = /^\([ivx]\)/;
const TRAILING_NOTE = / \((?:Reda|Inclu|Revog|Vide|Vig|Renum).*$/;

type Description = Omit<ParagraphBlock, keyof LineRange>;

function createHeading(level: number, markerText: string, text: string, line: TextLine): Heading {
  const title = text
    .slice(markerText.length)
    .replace(TRAILING_NOTE, '')
    .replace(/^[\s:–—-]+/, '');
  return {
    level,
    label: markerText.replace(/[.:]$/, ''),
    title: title.length > MAX_TITLE_LENGTH ? `${title.slice(0, MAX_TITLE_LENGTH).trim()}…` : title,
    isRevoked: line.revokedWords?.includes(0) || undefined,
  };
}

function getKind({ type }: Marker, isTitle: boolean): ParagraphBlock['kind'] {
  if (type === 'caption') return 'caption';
  return type === 'division' || (type === 'section' && isTitle) ? 'heading' : 'paragraph';
}

/**
 * Returns a function that gives each paragraph of a document, in order, its role and indent.
 * `bodyHeight` is the height in points of a line of body text.
 */
export function createParagraphDescriber(
  bodyHeight: number,
): (paragraph: Paragraph, firstLine: TextLine) => Description {
  let previous: Description = { kind: 'paragraph', depth: 0, markerWordCount: 0 };
  let numberedItemLeft = Infinity;

  /** "(i)" is a Roman numeral only when it is indented under an item such as "(1)". */
  function getDepth(marker: Marker, left: number): number {
    if (/^\(\d/.test(marker.text)) numberedItemLeft = left;
    return AMBIGUOUS_MARKER.test(marker.text) && left < numberedItemLeft + 1 ? 0 : marker.depth;
  }

  function describeParagraph(
    { lines, isContinuation }: Paragraph,
    firstLine: TextLine,
  ): Description {
    if (isContinuation) {
      return { kind: previous.kind, depth: previous.depth, markerWordCount: 0, isContinuation };
    }
    const text = lines.map((box) => box.line.text).join(' ');
    const title = text.replace(TRAILING_NOTE, '');
    const wordCount = title.split(' ').length;
    const isTitle = wordCount <= MAX_HEADING_WORD_COUNT && !endsSentence(title);
    const marker = parseMarker(firstLine.text);
    if (marker) {
      return {
        kind: getKind(marker, isTitle),
        depth: getDepth(marker, lines[0].left),
        markerWordCount: marker.text.split(' ').length,
        heading:
          marker.type === 'item'
            ? undefined
            : createHeading(marker.level, marker.text, text, firstLine),
      };
    }
    const isSubheading =
      isTitle && wordCount <= MAX_SUBHEADING_WORD_COUNT && /^[\p{Lu}\d].*\p{L}{3}/u.test(text);
    const isLarge = getHeight(lines[0]) > MIN_TITLE_SIZE_RATIO * bodyHeight;
    return {
      kind: isSubheading ? 'heading' : 'paragraph',
      depth: 0,
      markerWordCount: 0,
      heading:
        isSubheading && isLarge ? createHeading(TITLE_LEVEL, '', text, firstLine) : undefined,
    };
  }

  return (paragraph, firstLine) => (previous = describeParagraph(paragraph, firstLine));
}
