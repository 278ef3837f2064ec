export type CitedDocumentId = 'lei-13475' | 'rbac-117';

export interface Citation {
  documentId: CitedDocumentId;
  /** The section as users read it, without the document's name. */
  section: string;
  /** How the section's heading line starts in the official text. */
  heading: string;
}

export const CITED_DOCUMENT_NAMES: Record<CitedDocumentId, string> = {
  'lei-13475': 'Lei 13.475',
  'rbac-117': 'RBAC 117',
};

/** The editions that the limit tables were transcribed from. Every saved record keeps this text. */
export const RULE_EDITION = 'Lei 13.475/2017 (até a Lei 14.163/2021) e RBAC 117 Emenda 01';

function citeArticle(article: number): Citation {
  return { documentId: 'lei-13475', section: `art. ${article}`, heading: `Art. ${article}.` };
}

function citeSection(section: string): Citation {
  return { documentId: 'rbac-117', section, heading: section };
}

function citeTable(table: string): Citation {
  return { documentId: 'rbac-117', section: `Tabela ${table}`, heading: `Tabela ${table}:` };
}

/** Saved records store these keys, so a key is never renamed or removed. */
export const CITATIONS = {
  art16: citeArticle(16),
  art17: citeArticle(17),
  art19: citeArticle(19),
  art25: citeArticle(25),
  art31: citeArticle(31),
  art32: citeArticle(32),
  art33: citeArticle(33),
  art35: citeArticle(35),
  art37: citeArticle(37),
  art38: citeArticle(38),
  art39: citeArticle(39),
  art40: citeArticle(40),
  art41: citeArticle(41),
  art42: citeArticle(42),
  art43: citeArticle(43),
  art44: citeArticle(44),
  art48: citeArticle(48),
  art49: citeArticle(49),
  art50: citeArticle(50),
  art51: citeArticle(51),
  art52: citeArticle(52),
  art53: citeArticle(53),
  art57: citeArticle(57),
  art59: citeArticle(59),
  tableA1: citeTable('A.1'),
  tableA4: citeTable('A.4'),
  tableB1: citeTable('B.1'),
  tableB2: citeTable('B.2'),
  tableB3: citeTable('B.3'),
  tableC1: citeTable('C.1'),
  tableD2: citeTable('D.2'),
  tableD3: citeTable('D.3'),
  tableE2: citeTable('E.2'),
  '117.5': citeSection('117.5'),
  '117.11': citeSection('117.11'),
  'B117.9': citeSection('B117.9'),
  'B117.11': citeSection('B117.11'),
  'B117.13': citeSection('B117.13'),
  'B117.15': citeSection('B117.15'),
  'B117.17': citeSection('B117.17'),
  'B117.19': citeSection('B117.19'),
  'B117.21': citeSection('B117.21'),
  'B117.23': citeSection('B117.23'),
  'B117.25': citeSection('B117.25'),
  'B117.27': citeSection('B117.27'),
  'B117.29': citeSection('B117.29'),
  'C117.1': citeSection('C117.1'),
  'C117.11': citeSection('C117.11'),
  'C117.15': citeSection('C117.15'),
  'C117.17': citeSection('C117.17'),
  'C117.19': citeSection('C117.19'),
  'C117.21': citeSection('C117.21'),
  'C117.23': citeSection('C117.23'),
  'C117.25': citeSection('C117.25'),
  'C117.27': citeSection('C117.27'),
  'C117.29': citeSection('C117.29'),
  'D117.7': citeSection('D117.7'),
  'D117.11': citeSection('D117.11'),
  'D117.13': citeSection('D117.13'),
  'D117.15': citeSection('D117.15'),
  'D117.17': citeSection('D117.17'),
  'D117.19': citeSection('D117.19'),
  'D117.23': citeSection('D117.23'),
  'D117.25': citeSection('D117.25'),
  'D117.27': citeSection('D117.27'),
  'D117.29': citeSection('D117.29'),
  'E117.7': citeSection('E117.7'),
  'E117.11': citeSection('E117.11'),
  'E117.13': citeSection('E117.13'),
  'E117.15': citeSection('E117.15'),
  'E117.17': citeSection('E117.17'),
  'E117.19': citeSection('E117.19'),
  'E117.23': citeSection('E117.23'),
  'E117.25': citeSection('E117.25'),
  'E117.27': citeSection('E117.27'),
  'E117.29': citeSection('E117.29'),
} as const satisfies Record<string, Citation>;

export type CitationId = keyof typeof CITATIONS;

/** Returns a label such as "Lei 13.475, art. 37". */
export function formatCitation(citationId: CitationId): string {
  const { documentId, section } = CITATIONS[citationId];
  return `${CITED_DOCUMENT_NAMES[documentId]}, ${section}`;
}
