/** Index levels. A division such as a chapter has a level below PROVISION_LEVEL. */
export const TITLE_LEVEL = 3;
export const PROVISION_LEVEL = 4;
export const CAPTION_LEVEL = 5;

/** The number that starts a paragraph of a law, a regulation or a manual. */
export interface Marker {
  type: 'division' | 'article' | 'section' | 'caption' | 'item';
  /** As printed, such as "Art. 37." */
  text: string;
  level: number;
  depth: number;
}

const ORDINAL = '(?:[IVXLC]+|[A-Z]|\\d+[ºª°]?|[ÚU]NIC[AO]|[ÚU]nic[ao])(?:-[A-Z])?';
/** A heading's number is followed by a capitalised title; a reference in a sentence is not. */
const BEFORE_TITLE = '(?=$| [-–—:\\p{Lu}\\[(])';

function matchDivision(names: string): RegExp {
  return new RegExp(`^(?:${names}) ${ORDINAL}[.:]?${BEFORE_TITLE}`, 'u');
}

const MARKER_PATTERNS: [RegExp, Marker['type'], level: number, depth: number][] = [
  [matchDivision('LIVRO|PARTE|T[ÍI]TULO|Título|SUBPARTE|Subparte'), 'division', 0, 0],
  [matchDivision('AP[ÊE]NDICE|Apêndice|ANEXO|Anexo'), 'division', 0, 0],
  [matchDivision('CAP[ÍI]TULO|Capítulo'), 'division', 1, 0],
  [matchDivision('SEÇÃO|Seção'), 'division', 2, 0],
  [matchDivision('SUBSEÇÃO|Subseção'), 'division', TITLE_LEVEL, 0],
  // The limits guide heads each rule with its citation.
  [/^(?:Lei [\d.]+|RBAC \d+), (?:art\. |Tabela )?[A-Z\d]\S*[\d)]$/, 'division', PROVISION_LEVEL, 0],
  [/^(?:CLÁUSULA|Cláusula) [\d\p{Lu}]\S*(?: \p{Lu}+(?= [-–]))?/u, 'section', PROVISION_LEVEL, 0],
  [/^Art\.? ?\d[\d.]*(?: ?[º°]|o)?(?:-[A-Z])?\.?(?= |$)/, 'article', PROVISION_LEVEL, 0],
  [/^[A-Z]?\d{1,3}(?:\.\d{1,3})+[a-z]?\.?(?= (?:[-–] )?[\p{Lu}[])/u, 'section', PROVISION_LEVEL, 0],
  [/^Tabela (?:[A-Z][.-]?)?\d+(?:[.-]\d+)?(?::|(?= [-–]))/, 'caption', CAPTION_LEVEL, 0],
  [/^(?:§ ?\d+(?: ?[º°]|o)?(?:-[A-Z])?\.?|Parágrafo [úÚ]nico\.?|Nota(?: \d)?:)(?= )/, 'item', 0, 0],
  [/^[IVXLC]+(?:-[A-Z])?(?= [-–—])/, 'item', 0, 1],
  [/^(?:[•●▪◦–-]|\d{1,2}[.)])(?= )/, 'item', 0, 1],
  [/^[a-z]\)(?= )/, 'item', 0, 2],
  [/^\((?:[ivx]{2,5}|[ivx](?=\)))\)(?:-[IVX]+)?(?= )/, 'item', 0, 2],
  [/^\([a-z]\)(?:-[IVX]+)?(?= )/, 'item', 0, 0],
  [/^\(\d{1,2}\)(?:-[IVX]+)?(?= )/, 'item', 0, 1],
  [/^\([A-Z]\)(?= )/, 'item', 0, 3],
];

export function parseMarker(text: string): Marker | undefined {
  for (const [pattern, type, level, depth] of MARKER_PATTERNS) {
    const match = pattern.exec(text);
    if (match) return { type, text: match[0], level, depth };
  }
  return undefined;
}

/** Whether the text is an editorial note, which a law's print sets apart from its line. */
export function isAnnotation(text: string): boolean {
  return /^(?:\((?:Revog|Reda|Inclu|Vide|Vig|Regul|Renum|Produ)|Vigência$|Regulamento$)/.test(text);
}
