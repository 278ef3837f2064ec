import type { DocumentPage, Heading, OutlineEntry } from '@/models/documentText';
import { CAPTION_LEVEL, PROVISION_LEVEL } from './layout/markers';
import { compileQuery } from './queryPattern';
import { foldText } from './searchText';

/** This many headings with no text between them are a table of contents. */
const MIN_CONTENTS_LENGTH = 6;

/** Returns the headings in force at a line of `page`, outermost first. */
export function getHeadingTrail(page: DocumentPage, lineIndex: number): Heading[] {
  let trail = page.openHeadings;
  for (const block of page.blocks) {
    if (block.startLine > lineIndex) break;
    const heading = block.kind === 'table' ? undefined : block.heading;
    if (!heading || heading.level === CAPTION_LEVEL) continue;
    trail = [...trail.filter(({ level }) => level < heading.level), heading];
  }
  return trail;
}

/** Returns the name of the article, section or chapter that a line belongs to, if any. */
export function getProvisionName(page: DocumentPage, lineIndex: number): string | undefined {
  const heading = getHeadingTrail(page, lineIndex).at(-1);
  return heading && (heading.label || heading.title);
}

/** Returns the titled chapter or section around a line, unless the line is that very heading. */
export function getContextHeading(page: DocumentPage, lineIndex: number): Heading | undefined {
  const block = page.blocks.find(({ endLine }) => endLine > lineIndex);
  const ownHeading = block?.kind === 'heading' ? block.heading : undefined;
  return getHeadingTrail(page, lineIndex)
    .filter(
      (heading) => heading !== ownHeading && !heading.isRevoked && !heading.label.startsWith('Art'),
    )
    .at(-1);
}

export function formatHeading({ label, title }: Heading): string {
  return [label, title].filter(Boolean).join(' · ');
}

/** Lists the headings, less the letterhead, a table of contents and superseded wording. */
export function buildOutline(
  pages: readonly Pick<DocumentPage, 'number' | 'blocks'>[],
): OutlineEntry[] {
  const runs: { entries: OutlineEntry[]; blockCount: number }[] = [];
  let isInRun = false;
  for (const page of pages) {
    for (const block of page.blocks) {
      if (!isInRun) runs.push({ entries: [], blockCount: 0 });
      isInRun = block.kind === 'heading';
      const run = runs.at(-1);
      if (!run || block.kind === 'table') continue;
      run.blockCount += 1;
      if (block.heading)
        run.entries.push({ ...block.heading, page: page.number, lineIndex: block.startLine });
    }
  }
  const entries = runs.flatMap((run) => run.entries);
  const contents = new Set(
    runs.filter((run) => run.blockCount >= MIN_CONTENTS_LENGTH).flatMap((run) => run.entries),
  );
  const getKey = ({ label, title }: Heading): string => foldText(label || title);
  const lastEntries = new Map(entries.map((entry) => [getKey(entry), entry]));
  const currentKeys = new Set(entries.filter((entry) => !entry.isRevoked).map(getKey));
  const hasNumbers = entries.some((entry) => entry.label !== '');
  return entries.filter((entry) => {
    const isLetterhead = hasNumbers && entry.page === 1 && entry.label === '';
    if (isLetterhead) return false;
    const isLast = lastEntries.get(getKey(entry)) === entry;
    if (!entry.isRevoked || entry.level !== PROVISION_LEVEL) return isLast || !contents.has(entry);
    return isLast && !currentKeys.has(getKey(entry));
  });
}

/** Reduces "Art. 1º", "artigo 1" and "art1" alike, and "B117.19" and "b 117 19" alike. */
function foldLabel(text: string): string {
  return foldText(text)
    .replace(/^artigo/, 'art')
    .replace(/(\d)o\b/g, '$1')
    .replace(/[ .]/g, '');
}

/** Returns the entries whose number is `query`, then those whose number or title contains it. */
export function filterOutline(outline: readonly OutlineEntry[], query: string): OutlineEntry[] {
  // A reference such as "art 37, § 1º" or "B117.19(a)" leads to its article or section.
  const number = foldLabel(query.replace(/[(,§].*$/, '')) || foldLabel(query);
  if (number === '') return [...outline];
  const pattern = compileQuery(query);
  const ranked: OutlineEntry[][] = [[], [], []];
  for (const entry of outline) {
    const label = foldLabel(entry.label.replace(/^.*, /, ''));
    if (label === number || label === `art${number}` || label === `tabela${number}`)
      ranked[0]?.push(entry);
    else if (label.startsWith(number)) ranked[1]?.push(entry);
    else if (foldText(formatHeading(entry)).search(pattern) !== -1) ranked[2]?.push(entry);
  }
  return ranked.flat();
}
